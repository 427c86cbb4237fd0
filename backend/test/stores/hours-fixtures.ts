import { WEEKDAYS } from '@food-delivery/domain';

export const [SUN, MON, TUE, WED, THU, FRI, SAT] = WEEKDAYS;

export const range = (weekday: number, opens: string, closes: string) => ({
  weekday,
  opens,
  closes,
});

export const daily = (opens: string, closes: string) =>
  WEEKDAYS.map((weekday) => range(weekday, opens, closes));

/** `utc('01-15 23:00')` is that instant of 2027, as the API writes it. */
export const utc = (text: string) =>
  new Date(`2027-${text.replace(' ', 'T')}Z`).toISOString();
