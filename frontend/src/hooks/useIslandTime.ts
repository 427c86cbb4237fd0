import type { IslandDate } from '@food-delivery/domain';
import { useSyncExternalStore } from 'react';
import {
  islandDateOf,
  islandTime,
  type IslandTime,
} from '@/locales/islandTime';
import { serverNow } from '@/services/serverClock';
import { useLanguageChoice } from './useText';

const MIDNIGHT_CHECK_MS = 30_000;

export function useIslandTime(): IslandTime {
  return islandTime(useLanguageChoice());
}

function watchForMidnight(check: () => void): () => void {
  const timer = setInterval(check, MIDNIGHT_CHECK_MS);
  return () => clearInterval(timer);
}

/** Today on the islands, by the server's clock. */
export function useIslandToday(): IslandDate {
  return useSyncExternalStore(watchForMidnight, () =>
    islandDateOf(serverNow()),
  );
}
