import { rangeProblem, type ClockRange } from '@food-delivery/domain';
import fc from 'fast-check';
import { useApi } from '../support';
import { utc } from './hours-fixtures';
import { storeWithHours } from './store-setup';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
/** Past the last special date by over two weeks, so a change that is not in here never comes. */
const DAYS_WALKED = 70;

const islandClock = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/Grand_Turk',
  dateStyle: 'short',
  timeStyle: 'short',
});
const dateOf = (reading: number) =>
  new Date(reading).toISOString().slice(0, 10);
const sinceMidnight = (time: string) => Date.parse(`1970-01-01T${time}Z`);

/** For each minute from `start`, the furthest that the island clock has come. */
function timeline(start: number) {
  const readings: number[] = [];
  for (let minute = 0; minute < (DAYS_WALKED * DAY) / MINUTE; minute++) {
    const reading = Date.parse(
      `${islandClock.format(start + minute * MINUTE).replace(' ', 'T')}Z`,
    );
    readings.push(Math.max(reading, readings.at(-1) ?? 0));
  }
  return readings;
}

function openMinutes(
  readings: number[],
  week: ClockRange[][],
  special: Map<string, ClockRange[]>,
) {
  const spans = new Map<number, number[][]>();
  for (
    let day = readings[0]! - (readings[0]! % DAY) - DAY;
    day <= readings.at(-1)!;
    day += DAY
  ) {
    const ranges = special.get(dateOf(day)) ?? week[new Date(day).getUTCDay()]!;
    spans.set(
      day,
      ranges.map(({ opens, closes }) => [
        day + sinceMidnight(opens),
        day + sinceMidnight(closes) + (closes <= opens ? DAY : 0),
      ]),
    );
  }
  return readings.map((reading) => {
    const today = reading - (reading % DAY);
    return [today, today - DAY].some((day) =>
      spans.get(day)!.some(([from, to]) => from! <= reading && reading < to!),
    );
  });
}

const pad = (value: number) => String(value).padStart(2, '0');
const time = fc.oneof(
  fc.constantFrom(
    '00:00',
    '01:00',
    '01:30',
    '01:59',
    '02:00',
    '02:30',
    '03:00',
    '23:59',
  ),
  fc
    .tuple(fc.nat(23), fc.nat(59))
    .map(([hour, minute]) => `${pad(hour)}:${pad(minute)}`),
);
const allDay = [{ opens: '00:00', closes: '00:00' }];
const day = fc
  .array(fc.record({ opens: time, closes: time }), { maxLength: 2 })
  .map((ranges) =>
    ranges.filter(
      (range, index) => !rangeProblem(range, ranges.slice(0, index)),
    ),
  );
const weekOf = (days: fc.Arbitrary<ClockRange[]>) =>
  fc.array(days, { minLength: 7, maxLength: 7 });
const mostly = (usual: ClockRange[]) =>
  fc.oneof(
    { arbitrary: fc.constant(usual), weight: 8 },
    { arbitrary: day, weight: 1 },
  );
const week = fc.oneof(
  weekOf(day),
  weekOf(day),
  weekOf(mostly([])),
  weekOf(mostly(allDay)),
);

const api = useApi();

it.each([
  ['the clocks going forward', '03-14 07:00'],
  ['the clocks going back', '11-07 06:00'],
])(
  'agrees with a walk through every minute, around %s',
  async (_, change) => {
    const changeMinute = (10 * DAY) / MINUTE;
    const start = Date.parse(utc(change)) - changeMinute * MINUTE;
    const readings = timeline(start);
    const instant = (minute: number) =>
      minute < 0 ? null : new Date(start + minute * MINUTE).toISOString();
    await api.setClock(instant(0)!);
    const store = await storeWithHours(api, []);

    const specialDay = fc
      .oneof(fc.integer({ min: 8, max: 11 }), fc.nat(50))
      .map((days) => dateOf(start + days * DAY));
    const minute = fc.oneof(
      fc.nat(2 * changeMinute),
      fc.integer({ min: changeMinute - 150, max: changeMinute + 150 }),
    );

    await fc.assert(
      fc.asyncProperty(
        week,
        fc.array(fc.tuple(specialDay, day), { maxLength: 4 }),
        fc.array(fc.tuple(minute, fc.constantFrom(0, 59_999)), {
          minLength: 6,
          maxLength: 6,
        }),
        async (days, special, probes) => {
          const ranges = days.flatMap((own, weekday) =>
            own.map((range) => ({ weekday, ...range })),
          );
          await store.vendor.put(`${store.path}/hours`, { ranges }).expect(200);
          await api.sql('delete from special_hours where store_id = $1', [
            store.row.id,
          ]);
          for (const [date, own] of special) {
            await store.vendor
              .put(`${store.path}/special-hours/${date}`, { ranges: own })
              .expect(200);
          }

          const open = openMinutes(readings, days, new Map(special));
          const next = (after: number, state: boolean) =>
            open.findIndex(
              (now, index) =>
                index > after && now === state && open[index - 1] !== state,
            );
          // Each boundary that a probe finds is probed too, as that is where the two could differ.
          const boundaries = probes
            .flatMap(([at]) => [next(at, true), next(at, false)])
            .filter((at) => at >= 0 && at <= 2 * changeMinute);

          for (const [at, extra] of [
            ...probes,
            ...[...new Set(boundaries)].map((at) => [at, 0] as const),
          ]) {
            const asked = new Date(start + at * MINUTE + extra).toISOString();
            expect({ asked, ...(await store.availability(asked)) }).toEqual({
              asked,
              open: open[at],
              accepting: open[at],
              reason: open[at] ? null : 'closed',
              accepting_at: open[at] ? asked : instant(next(at, true)),
              next_open: instant(next(at, true)),
              next_close: instant(next(at, false)),
            });
          }
        },
      ),
      { seed: 20270314, numRuns: 60 },
    );
  },
  240_000,
);
