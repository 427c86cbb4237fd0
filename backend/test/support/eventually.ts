import { setTimeout as pause } from 'node:timers/promises';

/** Repeats a check until it stops throwing. */
export async function eventually<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = 20_000,
) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(20);
    }
  }
}
