import type {
  Device,
  DeviceState,
  Page,
  UnheardStore,
  Uuid,
} from '@food-delivery/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { ChangeFeed } from '../database/change-feed';
import { SqlPool } from '../database/sql-pool';
import { type PageQueryDto, readCursor, toPage } from '../input/paging';
import { parseDto } from '../input/parse-dto';
import { SocketHub } from '../realtime/socket-hub';
import { deviceName } from './device-name';
import { OrderAlertedDto } from './dto/alert-frames.dto';
import type { UnheardStoreQueryDto } from './dto/unheard-store-query.dto';

const TEST_ALERT = 'alert.test';

interface DeviceRow {
  id: Uuid;
  user_agent: string;
  state: DeviceState;
  created_at: Date;
  key: string;
}

@Injectable()
export class AlertsService implements OnModuleInit {
  constructor(
    private readonly sql: SqlPool,
    private readonly feed: ChangeFeed,
    private readonly hub: SocketHub,
  ) {}

  onModuleInit(): void {
    this.hub.onFrame('order.alerted', async ({ caller }, data) => {
      const { order_id } = await parseDto(OrderAlertedDto, data);
      await this.markAlerted(caller, order_id);
    });
    this.feed.on(TEST_ALERT, (ownerId) =>
      this.hub.toAccount(ownerId, 'alert.test', {}),
    );
  }

  /** Goes through the database as an order does, so that it tests the same path. */
  async sendTest(caller: Caller): Promise<void> {
    await this.sql.query('select notify_change($1, $2)', [
      TEST_ALERT,
      caller.id,
    ]);
  }

  async devices(
    caller: Caller,
    { cursor, limit }: PageQueryDto,
  ): Promise<Page<Device>> {
    const [before, beforeId] = readCursor(cursor, ['instant', 'uuid']) ?? [];
    const { rows } = await this.sql.query<DeviceRow>(
      `select s.id, s.user_agent, s.created_at, s.created_at::text as key,
         case d.listening when true then 'listening' when false then 'muted' else 'offline' end as state
       from sign_ins s
       left join connected_devices d on d.id = s.id and d.profile_id = $1
       where s.profile_id = $1 and ($2::timestamptz is null or (s.created_at, s.id) < ($2, $3::uuid))
       order by s.created_at desc, s.id desc
       limit $4`,
      [caller.id, before, beforeId, limit + 1],
    );
    return toPage(
      rows,
      limit,
      ({ key, id }) => [key, id],
      ({ id, user_agent, state, created_at }) => ({
        id,
        name: deviceName(user_agent),
        state,
        current: id === caller.signInId,
        created_at: created_at.toISOString(),
      }),
    );
  }

  async unheardStores({
    island,
    cursor,
    limit,
  }: UnheardStoreQueryDto): Promise<Page<UnheardStore>> {
    const [after, afterId] = readCursor(cursor, ['instant', 'uuid']) ?? [];
    const { rows } = await this.sql.query<UnheardStore>(
      `select s.id, s.name, s.island, s.phone, wire_instant(u.since) as unheard_since
       from unheard_stores u
       join stores s on s.id = u.store_id
       where ($1::island is null or s.island = $1)
         and ($2::timestamptz is null or (u.since, u.store_id) > ($2, $3::uuid))
         and store_refusal(s, platform_now()) is null
       order by u.since, u.store_id
       limit $4`,
      [island, after, afterId, limit + 1],
    );
    return toPage(
      rows,
      limit,
      ({ unheard_since, id }) => [unheard_since, id],
      (store) => store,
    );
  }

  /** Only the owner's devices count, so this is narrower than the scoping rule: an admin's report changes nothing. */
  private async markAlerted(caller: Caller, orderId: Uuid): Promise<void> {
    await this.sql.query(
      `update orders o set alerted_at = platform_now()
       from stores s
       where o.id = $1 and o.alerted_at is null and o.status = 'placed'
         and s.id = o.store_id and s.owner_id = $2`,
      [orderId, caller.id],
    );
  }
}
