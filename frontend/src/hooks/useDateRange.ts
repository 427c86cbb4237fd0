import type { DateRange, IslandDate } from '@food-delivery/domain';
import { useMemo, useState } from 'react';
import { addDays } from '@/locales/islandTime';
import { useIslandToday } from './useIslandTime';

export const RANGE_PRESETS = ['today', 'week', 'month'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];
export type RangeChoice = RangePreset | DateRange;

/** Each includes today. */
const DAYS: Record<RangePreset, number> = { today: 1, week: 7, month: 30 };

export function resolveRange(
  choice: RangeChoice,
  today: IslandDate,
): DateRange {
  return typeof choice === 'string'
    ? { from: addDays(today, 1 - DAYS[choice]), to: today }
    : choice;
}

/** A preset follows the island day, also on a screen left open past midnight. */
export function useDateRange(
  initial: RangePreset,
): [RangeChoice, (choice: RangeChoice) => void, DateRange] {
  const [choice, setChoice] = useState<RangeChoice>(initial);
  const today = useIslandToday();
  const range = useMemo(() => resolveRange(choice, today), [choice, today]);
  return [choice, setChoice, range];
}
