import { setTimeout as sleep } from 'node:timers/promises';
import { toFailure } from '../frontend/src/services/failure';

const PATIENCE_MS = 90_000;
const RETRY_MS = 250;
const POLL_MS = 25;

/** Resolves with whether `holds` came true in time. */
export async function until(
  holds: () => boolean | Promise<boolean>,
): Promise<boolean> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await holds())) {
    if (Date.now() > deadline) return false;
    await sleep(POLL_MS);
  }
  return true;
}

/** Repeats a call whose effect is unknown, as a partner's system or a cook's Retry would. A refusal is thrown. */
export async function insist<Data>(
  call: () => Promise<{ data: Data }>,
): Promise<Data> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return (await call()).data;
    } catch (thrown) {
      const { kind, status, message } = toFailure(thrown);
      if (kind === 'refused' || kind === 'unknown' || Date.now() > deadline)
        throw new Error(`A call failed (${status ?? kind}): ${message}`);
      await sleep(RETRY_MS);
    }
  }
}
