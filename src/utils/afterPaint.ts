/** Runs a job once the coming frame is on screen. A frame callback alone would run before it. */
export function afterPaint(job: () => void): void {
  requestAnimationFrame(() => setTimeout(job, 0));
}
