import type { ClockTime, IslandDate } from './wire';

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const RANGES_PER_DAY = 2;
export const DAY_MINUTES = 24 * 60;
export const SPECIAL_HOURS_YEARS = 2;
export const PREVIEW_DAYS = 14;

/** Includes `opens` and excludes `closes`. `closes` at or before `opens` is on the next day. */
export interface ClockRange {
  opens: ClockTime;
  closes: ClockTime;
}

export interface WeeklyRange extends ClockRange {
  weekday: number;
}

/** `GET` and `PUT /stores/:id/hours` */
export interface WeeklyHours {
  ranges: WeeklyRange[];
}

/** The same hours on every date from `date` to `until`, both included. No ranges means closed. */
export interface SpecialHours {
  date: IslandDate;
  until: IslandDate;
  label: string | null;
  ranges: ClockRange[];
}

export interface CalendarDay {
  date: IslandDate;
  special: boolean;
  label: string | null;
  /** The ranges that open on this date. */
  ranges: ClockRange[];
}

/** `GET /stores/:id/calendar`: the coming special hours, and the next days as they will be. */
export interface StoreCalendar {
  special: SpecialHours[];
  days: CalendarDay[];
}

function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes from the midnight that starts the range's own day. */
export function rangeMinutes(range: ClockRange): [from: number, to: number] {
  const from = minuteOfDay(range.opens);
  const to = minuteOfDay(range.closes);
  return [from, to > from ? to : to + DAY_MINUTES];
}

function rangesOverlap(one: ClockRange, other: ClockRange): boolean {
  const [from, to] = rangeMinutes(one);
  const [otherFrom, otherTo] = rangeMinutes(other);
  return from < otherTo && otherFrom < to;
}

export const RANGE_PROBLEMS = {
  too_many: 'A day has at most two ranges.',
  overlap: 'This overlaps the day’s other range.',
};
export type RangeProblem = keyof typeof RANGE_PROBLEMS;

/** What is wrong with adding a range to those that its day already has. */
export function rangeProblem(
  range: ClockRange,
  earlier: ClockRange[],
): RangeProblem | null {
  if (earlier.length >= RANGES_PER_DAY) return 'too_many';
  return earlier.some((other) => rangesOverlap(range, other))
    ? 'overlap'
    : null;
}
