import { ISLAND_TIME_ZONE } from '@food-delivery/domain';
import { resolveRange } from '@/hooks/useDateRange';
import {
  islandDateOf,
  islandInstant,
  islandMoment,
  islandTime,
} from '@/locales/islandTime';

const DAY_MS = 86_400_000;

test('the bundled zone data is right for the next two years', () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: ISLAND_TIME_ZONE,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  for (let day = 0; day <= 731; day += 1) {
    const at = jest.getRealSystemTime() + day * DAY_MS;
    expect(islandMoment(at).format('YYYY-MM-DD HH:mm')).toBe(
      reference.format(at),
    );
  }
});

test('the island day turns at island midnight', () => {
  expect(islandDateOf('2027-04-01T03:59:59Z')).toBe('2027-03-31');
  expect(islandDateOf('2027-04-01T04:00:00Z')).toBe('2027-04-01');
  expect(islandInstant('2027-01-15', '18:00')).toBe('2027-01-15T23:00:00.000Z');
});

test.each([
  ['en', 'Jan 15, 2027, 10:00 PM', 'Sunday'],
  ['es', '15 ene. 2027, 10:00 PM', 'domingo'],
] as const)(
  '%s names the month, on the island clock',
  (language, dateTime, sunday) => {
    const time = islandTime(language);
    expect(time.dateTime('2027-01-16T03:00:00Z')).toBe(dateTime);
    expect(time.weekday(0)).toBe(sunday);
    expect(time.clock('00:30')).toBe('12:30 AM');
  },
);

test('a time carries as much of its date as tells it from now', () => {
  const when = (at: string) =>
    islandTime('en').when(at, Date.parse('2027-01-15T18:00:00Z'));
  expect(when('2027-01-16T03:00:00Z')).toBe('10:00 PM');
  expect(when('2027-01-16T14:00:00Z')).toBe('Sat 9:00 AM');
  expect(when('2027-01-22T14:00:00Z')).toBe('Jan 22, 9:00 AM');
});

test('7 and 30 days include today', () => {
  expect(resolveRange('week', '2027-03-15')).toEqual({
    from: '2027-03-09',
    to: '2027-03-15',
  });
  expect(resolveRange('month', '2027-03-15')).toEqual({
    from: '2027-02-14',
    to: '2027-03-15',
  });
});
