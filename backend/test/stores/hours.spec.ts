import type { WeeklyRange } from '@food-delivery/domain';
import { useApi } from '../support';
import {
  daily,
  FRI,
  MON,
  range,
  SAT,
  SUN,
  THU,
  TUE,
  utc,
} from './hours-fixtures';
import { storeWithHours } from './store-setup';

const api = useApi();
beforeEach(() => api.setClock(utc('01-11 15:00')));

describe('the answer shown and the rule on INSERT', () => {
  const cases: [string, WeeklyRange[], Record<string, boolean>][] = [
    [
      'a range past midnight belongs to the day it opens',
      [range(FRI, '18:00', '02:00')],
      {
        '01-15 06:00': false,
        '01-15 22:59:59': false,
        '01-15 23:00': true,
        '01-16 06:59:59': true,
        '01-16 07:00': false,
      },
    ],
    [
      'hours follow the island clock into summer time',
      daily('09:00', '17:00'),
      { '03-13 13:30': false, '03-14 13:30': true },
    ],
    [
      'a skipped closing time passes when the clock jumps',
      [range(SAT, '18:00', '02:30')],
      { '03-14 06:59:59': true, '03-14 07:00': false },
    ],
    [
      'a skipped opening time passes when the clock jumps',
      [range(SUN, '02:30', '05:00')],
      { '03-14 06:59:59': false, '03-14 07:00': true },
    ],
    [
      'the night of the repeated hour lasts nine hours',
      [range(SAT, '18:00', '02:00')],
      {
        '11-06 21:59:59': false,
        '11-06 22:00': true,
        '11-07 06:59:59': true,
        '11-07 07:00': false,
      },
    ],
    [
      'a repeated closing time closes once',
      [range(SAT, '18:00', '01:30')],
      { '11-07 05:29:59': true, '11-07 05:30': false, '11-07 06:15': false },
    ],
    [
      'a repeated opening time opens once',
      [range(SUN, '01:30', '05:00')],
      { '11-07 05:29:59': false, '11-07 05:30': true, '11-07 06:15': true },
    ],
    [
      'Thursday night runs on into a Friday with hours of its own',
      [range(THU, '07:00', '04:00'), range(FRI, '09:00', '17:00')],
      { '01-15 08:00': true, '01-15 10:00': false },
    ],
    [
      'Saturday night runs on into the next week',
      [range(SAT, '20:00', '03:00')],
      { '01-17 07:00': true, '01-17 08:00': false },
    ],
    ['no hours means closed', [], { '01-15 17:00': false }],
  ];

  it.each(cases)('%s', async (_, ranges, expected) => {
    const store = await storeWithHours(api, ranges);
    for (const [at, open] of Object.entries(expected)) {
      const reason = open ? null : 'closed';
      expect({ at, ...(await store.availability(utc(at))) }).toMatchObject({
        at,
        open,
        accepting: open,
        reason,
      });
      await api.setClock(utc(at));
      expect({ at, reason: await store.refusal() }).toEqual({ at, reason });
    }
  });
});

describe('looking ahead', () => {
  it.each([
    [range(FRI, '18:00', '02:00'), '01-15 06:00', '01-15 23:00', '01-16 07:00'],
    [range(FRI, '18:00', '02:00'), '01-15 23:00', '01-22 23:00', '01-16 07:00'],
    [range(SAT, '18:00', '02:30'), '03-13 12:00', '03-13 23:00', '03-14 07:00'],
    [range(SAT, '18:00', '02:00'), '11-06 12:00', '11-06 22:00', '11-07 07:00'],
    [range(SAT, '18:00', '01:30'), '11-06 12:00', '11-06 22:00', '11-07 05:30'],
    [range(SAT, '18:00', '01:30'), '11-07 06:15', '11-13 23:00', '11-14 06:30'],
    [range(SUN, '02:00', '02:45'), '03-07 08:00', '03-21 06:00', '03-21 06:45'],
  ])(
    '%j at %s next opens %s and closes %s',
    async (hours, at, opens, closes) => {
      const store = await storeWithHours(api, [hours]);
      expect(await store.availability(utc(at))).toMatchObject({
        next_open: utc(opens),
        next_close: utc(closes),
      });
    },
  );

  it('has no closing time for a store that is always open, even at 23:59:30', async () => {
    const store = await storeWithHours(api, daily('00:00', '00:00'));
    const at = utc('01-16 04:59:30');
    expect(await store.availability(at)).toEqual({
      accepting: true,
      reason: null,
      accepting_at: at,
      open: true,
      next_open: null,
      next_close: null,
    });
  });

  it('joins ranges that touch or overlap across days', async () => {
    const store = await storeWithHours(api, [
      range(MON, '18:00', '00:00'),
      range(TUE, '00:00', '06:00'),
      range(TUE, '20:00', '09:00'),
      range(3, '08:00', '12:00'),
    ]);
    expect((await store.availability(utc('01-11 23:30'))).next_close).toBe(
      utc('01-12 11:00'),
    );
    expect((await store.availability(utc('01-13 02:00'))).next_close).toBe(
      utc('01-13 17:00'),
    );
  });

  it('finds a special date months away, and none beyond a year', async () => {
    const always = await storeWithHours(api, daily('00:00', '00:00'));
    await always.vendor
      .put(`${always.path}/special-hours/2027-12-25`, { ranges: [] })
      .expect(200);
    expect(await always.availability()).toMatchObject({
      next_close: utc('12-25 05:00'),
      next_open: utc('12-26 05:00'),
    });

    const never = await storeWithHours(api, []);
    await never.vendor
      .put(`${never.path}/special-hours/2028-02-01`, {
        ranges: [{ opens: '10:00', closes: '14:00' }],
      })
      .expect(200);
    expect(await never.availability()).toMatchObject({
      accepting_at: null,
      next_open: null,
      next_close: null,
    });
    expect((await never.availability(utc('03-01 00:00'))).accepting_at).toBe(
      '2028-02-01T15:00:00.000Z',
    );
  });

  it('refuses an instant that it cannot read', async () => {
    const { vendor, path } = await storeWithHours(api, []);
    const { body } = await vendor
      .get(`${path}/availability?at=tomorrow`)
      .expect(422);
    expect(body.fields).toHaveProperty('at');
  });
});

describe('the end of a day’s service', () => {
  const split = [range(FRI, '11:00', '14:00'), range(FRI, '18:00', '02:00')];
  it.each([
    [
      'at lunch it is the close after dinner',
      split,
      '01-15 17:00',
      '01-16 07:00',
    ],
    [
      'after midnight it is still that night’s close',
      [...split, range(SAT, '11:00', '22:00')],
      '01-16 06:00',
      '01-16 07:00',
    ],
    [
      'after closing it is midnight',
      daily('09:00', '17:00'),
      '01-15 23:00',
      '01-16 05:00',
    ],
    [
      'for a store that never closes it is midnight',
      daily('00:00', '00:00'),
      '01-15 17:00',
      '01-16 05:00',
    ],
  ])('%s', async (_, ranges, at, end) => {
    const { row } = await storeWithHours(api, ranges);
    expect(
      await api.sql('select end_of_service($1, $2) as ends', [row.id, utc(at)]),
    ).toEqual([{ ends: new Date(utc(end)) }]);
  });
});

describe('saving the week', () => {
  const week = [range(MON, '11:00', '14:00'), range(MON, '14:00', '22:00')];

  it('takes times as people type them, and returns them in order', async () => {
    const { vendor, path, read } = await storeWithHours(api, []);
    expect((await read()).has_hours).toBe(false);
    const { body } = await vendor
      .put(`${path}/hours`, {
        ranges: [range(MON, '2 PM', '10pm'), range(MON, ' 11am', '14:00')],
      })
      .expect(200);
    expect(body).toEqual({ ranges: week });
    expect((await read()).has_hours).toBe(true);
  });

  it.each([
    [
      'a third range',
      [...week, range(MON, '23:00', '23:30')],
      'ranges.2.opens',
    ],
    [
      'overlapping ranges',
      [range(TUE, '09:00', '15:00'), range(TUE, '14:00', '22:00')],
      'ranges.1.opens',
    ],
    [
      'a range inside one that passes midnight',
      [range(TUE, '18:00', '02:00'), range(TUE, '22:00', '23:00')],
      'ranges.1.opens',
    ],
    [
      'a time that does not exist',
      [range(TUE, '09:00', '25:00')],
      'ranges.0.closes',
    ],
    ['an eighth weekday', [range(7, '09:00', '17:00')], 'ranges.0.weekday'],
  ])(
    'refuses %s at its field, and keeps the old week whole',
    async (_, ranges, field) => {
      const { vendor, path } = await storeWithHours(api, week);
      const { body } = await vendor
        .put(`${path}/hours`, { ranges })
        .expect(422);
      expect(Object.keys(body.fields)).toEqual([field]);
      await vendor.get(`${path}/hours`).expect(200, { ranges: week });
    },
  );

  it('never mixes weeks that are saved at once', async () => {
    const { vendor, path } = await storeWithHours(api, []);
    const weeks = ['08:00', '09:00', '10:00', '11:00'].map((opens) =>
      daily(opens, '17:00'),
    );
    await Promise.all(
      weeks.map((ranges) =>
        vendor.put(`${path}/hours`, { ranges }).expect(200),
      ),
    );
    expect(weeks).toContainEqual(
      (await vendor.get(`${path}/hours`)).body.ranges,
    );
  });
});

describe('special hours', () => {
  it('close a date, while the night before still runs to its end', async () => {
    const store = await storeWithHours(api, daily('18:00', '02:00'));
    const path = `${store.path}/special-hours/2027-12-25`;
    await store.vendor
      .put(path, { ranges: [], label: ' Christmas Day ' })
      .expect(200);

    expect(await store.availability(utc('12-25 06:00'))).toMatchObject({
      open: true,
      next_close: utc('12-25 07:00'),
      next_open: utc('12-26 23:00'),
    });
    await api.setClock(utc('12-26 00:00'));
    expect(await store.refusal()).toBe('closed');
    expect((await store.read()).special_label).toBe('Christmas Day');

    await store.vendor.delete(path).expect(204);
    expect(await store.refusal()).toBeNull();
  });

  it('cover a run of dates, which the calendar lists as one and previews', async () => {
    const { vendor, path } = await storeWithHours(api, daily('09:00', '17:00'));
    const regatta = {
      until: '2027-01-16',
      label: 'Regatta',
      ranges: [{ opens: '12:00', closes: '01:00' }],
    };
    await vendor.put(`${path}/special-hours/2027-01-12`, regatta).expect(200);
    await vendor
      .put(`${path}/special-hours/2027-01-14`, { ranges: [] })
      .expect(200);

    const { body } = await vendor.get(`${path}/calendar`).expect(200);
    expect(body.special).toEqual([
      { ...regatta, date: '2027-01-12', until: '2027-01-13' },
      { date: '2027-01-14', until: '2027-01-14', label: null, ranges: [] },
      { ...regatta, date: '2027-01-15' },
    ]);
    expect(body.days).toHaveLength(14);
    expect(body.days.slice(0, 2)).toEqual([
      {
        date: '2027-01-11',
        special: false,
        label: null,
        ranges: [{ opens: '09:00', closes: '17:00' }],
      },
      {
        date: '2027-01-12',
        special: true,
        label: 'Regatta',
        ranges: regatta.ranges,
      },
    ]);

    await vendor
      .delete(`${path}/special-hours/2027-01-12?until=2027-01-15`)
      .expect(204);
    expect((await vendor.get(`${path}/calendar`)).body.special).toEqual([
      { ...regatta, date: '2027-01-16' },
    ]);
  });

  it.each([
    ['2027-01-10', {}, 'date'],
    ['2029-01-12', {}, 'date'],
    ['2027-02-30', {}, 'date'],
    ['2027-02-01', { until: '2027-01-31' }, 'until'],
    ['2027-02-01', { until: '2029-01-12' }, 'until'],
    ['2027-02-01', { label: 'x'.repeat(41) }, 'label'],
    [
      '2027-02-01',
      {
        ranges: [
          { opens: '00:00', closes: '00:00' },
          { opens: '09:00', closes: '10:00' },
        ],
      },
      'ranges.1.opens',
    ],
  ])('refuse %s with %j', async (date, hours, field) => {
    const { vendor, path } = await storeWithHours(api, []);
    const { body } = await vendor
      .put(`${path}/special-hours/${date}`, { ranges: [], ...hours })
      .expect(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});
