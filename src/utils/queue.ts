export type Enqueue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another. A failure reaches its own caller and does not stop the rest. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
