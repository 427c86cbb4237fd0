import {
  DAY_MINUTES,
  parseClockTime,
  rangeMinutes,
  rangeProblem,
  WEEKDAYS,
  type ClockRange,
  type RangeProblem,
  type Refusal,
  type WeeklyHours,
} from '@food-delivery/domain';
import type { IslandTime } from '@/locales/islandTime';

/** A range as its two fields hold it. */
export type TypedRange = { opens: string; closes: string };
/** Indexed by weekday. */
export type TypedWeek = TypedRange[][];

export const ALL_DAY: ClockRange = { opens: '00:00', closes: '00:00' };

export type ReadRange = {
  /** Absent while either time can't be read. */
  range?: ClockRange;
  refusals: Partial<Record<keyof TypedRange, Refusal>>;
  problem: RangeProblem | null;
};

export function readRanges(typed: TypedRange[]): ReadRange[] {
  const earlier: ClockRange[] = [];
  return typed.map((fields) => {
    const [opens, closes] = [
      parseClockTime(fields.opens),
      parseClockTime(fields.closes),
    ];
    if (!opens.ok || !closes.ok) {
      return {
        refusals: {
          opens: opens.ok ? undefined : opens,
          closes: closes.ok ? undefined : closes,
        },
        problem: null,
      };
    }
    const range = { opens: opens.value, closes: closes.value };
    const problem = rangeProblem(range, earlier);
    earlier.push(range);
    return { range, refusals: {}, problem };
  });
}

/** The ranges that can be read so far. */
export function readableRanges(typed: TypedRange[]): ClockRange[] {
  return readRanges(typed).flatMap(({ range }) => range ?? []);
}

export function isSound(typed: TypedRange[]): boolean {
  return readRanges(typed).every(({ range, problem }) => range && !problem);
}

export function isAllDay(ranges: ClockRange[]): boolean {
  return (
    ranges.length === 1 &&
    ranges.every(
      ({ opens, closes }) =>
        opens === ALL_DAY.opens && closes === ALL_DAY.closes,
    )
  );
}

/** Closing at midnight itself is still the same day to the people who work it. */
export function endsNextDay(range: ClockRange): boolean {
  return rangeMinutes(range)[1] > DAY_MINUTES;
}

export function toTyped(
  { opens, closes }: ClockRange,
  time: IslandTime,
): TypedRange {
  return { opens: time.clock(opens), closes: time.clock(closes) };
}

export function toTypedWeek(
  { ranges }: WeeklyHours,
  time: IslandTime,
): TypedWeek {
  return WEEKDAYS.map((day) =>
    ranges
      .filter(({ weekday }) => weekday === day)
      .map((range) => toTyped(range, time)),
  );
}

export function toWeeklyHours(week: TypedWeek): WeeklyHours {
  return {
    ranges: week.flatMap((day, weekday) =>
      readableRanges(day).map((range) => ({ weekday, ...range })),
    ),
  };
}
