/** Runs a job soon after it is asked for, one run at a time. Requests that pile up share a run. Failures are dropped. */
export function coalesce(job: () => Promise<void>): () => void {
  let wanted = false;
  let running = false;

  async function drain(): Promise<void> {
    while (wanted) {
      wanted = false;
      await job().catch(() => undefined);
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) {
      running = true;
      setTimeout(drain, 0);
    }
  };
}
