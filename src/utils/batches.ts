/** Told the share of a job that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Lets the screen draw and take touches in the middle of a long job. */
export function yieldToUi(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Works through a long list a slice at a time, yielding after each. */
export async function inBatches<T>(
  values: readonly T[],
  size: number,
  work: (batch: readonly T[]) => unknown,
  onProgress?: OnProgress,
): Promise<void> {
  for (let start = 0; start < values.length; start += size) {
    await work(values.slice(start, start + size));
    onProgress?.(Math.min(1, (start + size) / values.length));
    await yieldToUi();
  }
}
