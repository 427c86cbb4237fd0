import type { IslandDate } from '@food-delivery/domain';
import {
  islandDateOf,
  islandTime,
  type IslandTime,
} from '@/locales/islandTime';
import { useFromServerNow } from './useServerNow';
import { useLanguageChoice } from './useText';

export function useIslandTime(): IslandTime {
  return islandTime(useLanguageChoice());
}

/** Today on the islands, by the server's clock. */
export function useIslandToday(): IslandDate {
  return useFromServerNow(islandDateOf);
}
