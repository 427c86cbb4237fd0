import type {
  Island,
  IslandPause,
  Page,
  Store,
  Uuid,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { AuditService } from '../audit/audit.service';
import { PrismaService } from '../database/prisma.service';
import { SqlPool } from '../database/sql-pool';
import { notFound } from '../errors/api-error';
import { StoreReader } from '../stores/store-reader';

const ISLAND_PAUSE =
  'id, island, reason, wire_instant(created_at) as created_at';

@Injectable()
export class AdminPausesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly sql: SqlPool,
    private readonly reader: StoreReader,
    private readonly audit: AuditService,
  ) {}

  /** A null reason lifts the pause. */
  async setStorePause(
    caller: Caller,
    id: Uuid,
    reason: string | null,
  ): Promise<Store> {
    await this.prisma.$transaction(async (tx) => {
      const { count } = await tx.store.updateMany({
        where: { id },
        data: { admin_pause_reason: reason },
      });
      if (count === 0) throw notFound('store');
      await this.audit.record(
        tx,
        caller,
        reason ? 'store.pause' : 'store.resume',
        id,
        reason ?? '',
      );
    });
    return this.reader.one(null, id);
  }

  async pausedIslands(): Promise<Page<IslandPause>> {
    const { rows } = await this.sql.query<IslandPause>(
      `select ${ISLAND_PAUSE} from island_pauses order by island`,
    );
    return { items: rows, next_cursor: null };
  }

  // These two rewrite every store on the island, which can outlast a Prisma transaction's limit.
  pauseIsland(
    caller: Caller,
    island: Island,
    reason: string,
  ): Promise<IslandPause> {
    return this.sql.transaction(async (client) => {
      const { rows } = await client.query<IslandPause>(
        `insert into island_pauses (island, reason) values ($1, $2)
         on conflict (island) do update set reason = excluded.reason returning ${ISLAND_PAUSE}`,
        [island, reason],
      );
      const pause = rows[0]!;
      await this.audit.record(
        client,
        caller,
        'island.pause',
        pause.id,
        `${island}: ${reason}`,
      );
      return pause;
    });
  }

  resumeIsland(caller: Caller, island: Island): Promise<void> {
    return this.sql.transaction(async (client) => {
      const { rows } = await client.query<{ id: Uuid }>(
        'delete from island_pauses where island = $1 returning id',
        [island],
      );
      if (rows[0])
        await this.audit.record(
          client,
          caller,
          'island.resume',
          rows[0].id,
          island,
        );
    });
  }
}
