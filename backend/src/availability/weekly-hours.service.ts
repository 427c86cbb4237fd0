import type { Uuid, WeeklyHours } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { scopeOwner } from '../access/scope';
import { SqlPool } from '../database/sql-pool';
import { notFound } from '../errors/api-error';
import { checkRanges } from './check-ranges';
import { lockStore } from './lock-store';

@Injectable()
export class WeeklyHoursService {
  constructor(private readonly sql: SqlPool) {}

  async read(caller: Caller, id: Uuid): Promise<WeeklyHours> {
    const { rows } = await this.sql.query<WeeklyHours>(
      `select array_to_json(array(
         select json_build_object(
           'weekday', weekday, 'opens', to_char(opens, 'HH24:MI'), 'closes', to_char(closes, 'HH24:MI')
         ) from opening_hours where store_id = s.id order by weekday, opens
       )) as ranges
       from stores s where id = $1 and ($2::uuid is null or owner_id = $2)`,
      [id, scopeOwner(caller)],
    );
    if (!rows[0]) throw notFound('store');
    return rows[0];
  }

  async replace(
    caller: Caller,
    id: Uuid,
    { ranges }: WeeklyHours,
  ): Promise<WeeklyHours> {
    await this.sql.transaction(async (client) => {
      await lockStore(client, caller, id);
      checkRanges(ranges);
      await client.query('delete from opening_hours where store_id = $1', [id]);
      await client.query(
        `insert into opening_hours (store_id, weekday, opens, closes)
         select $1, weekday, opens, closes
         from json_to_recordset($2) as ranges (weekday integer, opens time, closes time)`,
        [id, JSON.stringify(ranges)],
      );
    });
    return this.read(caller, id);
  }
}
