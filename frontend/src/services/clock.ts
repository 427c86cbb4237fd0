/** Time as the long-lived objects see it, so that a test can move it. */
export interface Clock {
  now(): number;
  /** Returns a function that cancels the task. */
  after(ms: number, task: () => void): () => void;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** How long to wait after that many failures in a row: 1 s, doubling to 30 s. */
export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** (failures - 1), 30_000);
}
