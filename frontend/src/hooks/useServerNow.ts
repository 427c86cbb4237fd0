import { useSyncExternalStore } from 'react';
import { serverNow } from '@/services/serverClock';

const TICK_MS = 1000;

const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer serves every clock on screen, so that they tick together, in one render. */
function watchTicks(watcher: () => void): () => void {
  watchers.add(watcher);
  timer ??= setInterval(() => watchers.forEach((tell) => tell()), TICK_MS);
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** Something worked out from the server's time. The component renders again only when it changes. */
export function useFromServerNow<
  Value extends string | number | boolean | null,
>(derive: (now: number) => Value): Value {
  return useSyncExternalStore(watchTicks, () =>
    derive(Math.floor(serverNow() / TICK_MS) * TICK_MS),
  );
}

/** The server's time in milliseconds, rounded down to a step. */
export function useServerNow(stepMs = TICK_MS): number {
  return useFromServerNow((now) => now - (now % stepMs));
}
