import {
  PREVIEW_DAYS,
  SPECIAL_HOURS_YEARS,
  type IslandDate,
  type SpecialHours,
  type StoreCalendar,
  type Uuid,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { PoolClient } from 'pg';
import type { Caller } from '../access/caller';
import { scopeOwner } from '../access/scope';
import { SqlPool } from '../database/sql-pool';
import { invalid, notFound } from '../errors/api-error';
import { checkRanges } from './check-ranges';
import type { SpecialHoursDto } from './dto/hours.dto';
import { lockStore } from './lock-store';

const rangesOn = (day: string): string => `array_to_json(array(
  select json_build_object('opens', to_char(opens, 'HH24:MI'), 'closes', to_char(closes, 'HH24:MI'))
  from ranges_on(s.id, ${day}) order by opens
))`;

/** Consecutive dates with the same label and ranges share `run`, and are listed as one. */
const COMING_RUNS = `array_to_json(array(
  select json_build_object('date', date, 'until', until, 'label', label, 'ranges', ${rangesOn('date')})
  from (
    select min(day) as date, max(day) as until, label
    from (
      select *, day - row_number() over (partition by label, opens, closes order by day)::integer as run
      from special_hours where store_id = s.id and day >= today
    ) dates
    group by label, opens, closes, run
  ) runs order by date
))`;

const COMING_DAYS = `array_to_json(array(
  select json_build_object(
    'date', today + n, 'special', day is not null, 'label', label, 'ranges', ${rangesOn('today + n')}
  )
  from generate_series(0, ${PREVIEW_DAYS - 1}) n
  left join special_hours on store_id = s.id and day = today + n
  order by n
))`;

@Injectable()
export class SpecialHoursService {
  constructor(private readonly sql: SqlPool) {}

  async calendar(caller: Caller, id: Uuid): Promise<StoreCalendar> {
    const { rows } = await this.sql.query<StoreCalendar>(
      `select ${COMING_RUNS} as special, ${COMING_DAYS} as days
       from stores s, island_date(platform_now()) today
       where id = $1 and ($2::uuid is null or owner_id = $2)`,
      [id, scopeOwner(caller)],
    );
    if (!rows[0]) throw notFound('store');
    return rows[0];
  }

  async set(
    caller: Caller,
    id: Uuid,
    date: IslandDate,
    hours: SpecialHoursDto,
  ): Promise<SpecialHours> {
    const until = hours.until ?? date;
    const label = hours.label || null;
    const ranges = [...hours.ranges].sort((a, b) =>
      a.opens.localeCompare(b.opens),
    );
    await this.sql.transaction(async (client) => {
      await lockStore(client, caller, id);
      checkRanges(hours.ranges);
      checkRun(date, until);
      await checkHorizon(client, date, until);
      await client.query(
        `insert into special_hours (store_id, day, label, opens, closes)
         select $1, $2::date + n, $4, $5, $6 from generate_series(0, $3::date - $2::date) n
         on conflict (store_id, day) do update
         set label = excluded.label, opens = excluded.opens, closes = excluded.closes`,
        [
          id,
          date,
          until,
          label,
          ranges.map(({ opens }) => opens),
          ranges.map(({ closes }) => closes),
        ],
      );
    });
    return { date, until, label, ranges };
  }

  async remove(
    caller: Caller,
    id: Uuid,
    date: IslandDate,
    until = date,
  ): Promise<void> {
    await this.sql.transaction(async (client) => {
      await lockStore(client, caller, id);
      checkRun(date, until);
      await client.query(
        'delete from special_hours where store_id = $1 and day between $2 and $3',
        [id, date, until],
      );
    });
  }
}

function checkRun(date: IslandDate, until: IslandDate): void {
  if (until < date)
    throw invalid({ until: 'The last date is before the first.' });
}

async function checkHorizon(
  client: PoolClient,
  date: IslandDate,
  until: IslandDate,
): Promise<void> {
  const { rows } = await client.query<{ today: IslandDate; last: IslandDate }>(
    `select today, (today + make_interval(years => $1))::date as last
     from island_date(platform_now()) today`,
    [SPECIAL_HOURS_YEARS],
  );
  const { today, last } = rows[0]!;
  if (date < today) throw invalid({ date: 'That date has passed.' });
  if (until > last) {
    throw invalid({
      [date > last ? 'date' : 'until']:
        `Choose a date within ${SPECIAL_HOURS_YEARS} years.`,
    });
  }
}
