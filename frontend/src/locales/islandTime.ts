import {
  ISLAND_TIME_ZONE,
  type ClockTime,
  type Instant,
  type IslandDate,
} from '@food-delivery/domain';
import type { Moment } from 'moment';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/es';
import type { Language } from '.';

// Loading a locale makes it moment's default.
moment.locale('en');

/** An instant, an island date, or milliseconds since the epoch. */
type When = Instant | number;

const DATE = 'YYYY-MM-DD';
/** The islands use the 12-hour clock in either language. */
const TIME = 'h:mm A';
/** Months are always named: `01/02` means different days to different people. */
const PATTERNS = {
  en: { date: 'MMM D, YYYY', shortDate: 'MMM D', month: 'MMMM YYYY' },
  es: { date: 'D MMM YYYY', shortDate: 'D MMM', month: 'MMMM [de] YYYY' },
} satisfies Record<Language, Record<string, string>>;

export function islandMoment(when: When): Moment {
  return moment.tz(when, ISLAND_TIME_ZONE);
}

export function islandDateOf(when: When): IslandDate {
  return islandMoment(when).format(DATE);
}

export function addDays(date: IslandDate, days: number): IslandDate {
  return moment.utc(date).add(days, 'days').format(DATE);
}

export function addMonths(date: IslandDate, months: number): IslandDate {
  return moment.utc(date).add(months, 'months').format(DATE);
}

export function islandInstant(date: IslandDate, time: ClockTime): Instant {
  return islandMoment(`${date}T${time}`).toISOString();
}

function formatsFor(language: Language) {
  const patterns = PATTERNS[language];
  const format = (when: When, pattern: string): string =>
    islandMoment(when).locale(language).format(pattern);

  return {
    time: (when: When): string => format(when, TIME),
    clock: (time: ClockTime): string => moment.utc(time, 'HH:mm').format(TIME),
    date: (when: When): string => format(when, patterns.date),
    shortDate: (when: When): string => format(when, patterns.shortDate),
    month: (when: When): string => format(when, patterns.month),
    shortMonth: (when: When): string => format(when, 'MMM YYYY'),
    dateTime: (when: When): string => format(when, `${patterns.date}, ${TIME}`),
    /** 0 is Sunday. */
    weekday: (day: number): string =>
      moment.localeData(language).weekdays()[day] ?? '',
    /** As little of the date as tells it apart from `now`. */
    when(when: When, now: number): string {
      const days = Math.abs(
        moment
          .utc(islandDateOf(when))
          .diff(moment.utc(islandDateOf(now)), 'days'),
      );
      if (days === 0) return format(when, TIME);
      return format(
        when,
        days < 7 ? `ddd ${TIME}` : `${patterns.shortDate}, ${TIME}`,
      );
    },
  };
}

export type IslandTime = ReturnType<typeof formatsFor>;

const FORMATS = { en: formatsFor('en'), es: formatsFor('es') };

/** Words times on the island clock, wherever the device is. */
export function islandTime(language: Language): IslandTime {
  return FORMATS[language];
}
