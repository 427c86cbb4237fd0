import type { ClockRange } from '@food-delivery/domain';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { endsNextDay, isAllDay } from './typedRanges';

/** Words a day's ranges, one to a line. */
export function useRangeWords(): (ranges: ClockRange[]) => string {
  const words = useText().hours.ranges;
  const time = useIslandTime();
  return (ranges) => {
    if (ranges.length === 0) return words.closed;
    if (isAllDay(ranges)) return words.allDay;
    return ranges
      .map((range) => {
        const span = `${time.clock(range.opens)} – ${time.clock(range.closes)}`;
        return endsNextDay(range) ? `${span} ${words.nextDayShort}` : span;
      })
      .join('\n');
  };
}
