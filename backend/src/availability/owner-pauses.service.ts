import {
  BUSY_SPELL_MINUTES,
  type BusyMinutes,
  type Store,
  type Uuid,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { SqlPool } from '../database/sql-pool';
import { invalid, notFound } from '../errors/api-error';
import { StoreReader } from '../stores/store-reader';
import type { PauseDto } from './dto/pause.dto';

/** One of the caller's stores, or `null` for all their approved ones. */
type Target = Uuid | null;

@Injectable()
export class OwnerPausesService {
  constructor(
    private readonly sql: SqlPool,
    private readonly reader: StoreReader,
  ) {}

  pause(
    caller: Caller,
    target: Target,
    { minutes, until }: PauseDto,
  ): Promise<Store[]> {
    if ((minutes === undefined) === (until === undefined)) {
      throw invalid({ minutes: 'Give either `minutes` or `until`.' });
    }
    return this.write(
      caller,
      target,
      'paused_indefinitely = $3, pause_until = case when not $3 then pause_end(s, $4) end',
      [until === 'reopened', minutes],
    );
  }

  reopen(caller: Caller, target: Target): Promise<Store[]> {
    return this.write(
      caller,
      target,
      'paused_indefinitely = false, pause_until = null, auto_pause_reason = null',
    );
  }

  startBusy(caller: Caller, id: Uuid, minutes: BusyMinutes): Promise<Store[]> {
    return this.write(
      caller,
      id,
      `busy_minutes = $3,
       busy_until = date_trunc('milliseconds', platform_now()) + make_interval(mins => $4)`,
      [minutes, BUSY_SPELL_MINUTES],
    );
  }

  endBusy(caller: Caller, id: Uuid): Promise<Store[]> {
    return this.write(caller, id, 'busy_minutes = 0, busy_until = null');
  }

  /** `assignments` is SQL whose own values start at $3. */
  private async write(
    caller: Caller,
    target: Target,
    assignments: string,
    values: unknown[] = [],
  ): Promise<Store[]> {
    const { rows } = await this.sql.query<{ id: Uuid }>(
      `update stores s set ${assignments}
       where owner_id = $1 and (id = $2 or $2 is null and status = 'approved') returning id`,
      [caller.id, target, ...values],
    );
    if (target && rows.length === 0) throw notFound('store');
    return this.reader.many(
      caller.id,
      rows.map(({ id }) => id),
    );
  }
}
