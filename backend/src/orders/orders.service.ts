import {
  mayMove,
  type Order,
  ORDER_STATUSES,
  type OrderParty,
  type Uuid,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { DatabaseError, type QueryConfig } from 'pg';
import type { Caller } from '../access/caller';
import { scopeOwner } from '../access/scope';
import { AuditService } from '../audit/audit.service';
import { SqlPool } from '../database/sql-pool';
import { type ApiError, conflict, forbidden } from '../errors/api-error';
import type { MoveOrderDto } from './dto/move-order.dto';
import type { PlaceOrderDto } from './dto/place-order.dto';
import { idempotencyHashes, PARTNER } from '../idempotency/idempotency';
import type { JsonText } from './json-text';
import { OrderReader } from './order-reader';

interface Mover {
  /** Whose idempotency keys these are. */
  id: string;
  owner: Uuid | null;
  party: OrderParty;
}

interface Moved {
  document: JsonText;
  repeated: boolean;
}

/** Each change is one call of a SQL function, which holds the rules and returns the order. */
@Injectable()
export class OrdersService {
  constructor(
    private readonly sql: SqlPool,
    private readonly reader: OrderReader,
    private readonly audit: AuditService,
  ) {}

  async place(order: PlaceOrderDto, key?: string): Promise<JsonText> {
    const values = [
      order.store_id,
      order.customer_id,
      order.delivery_fee,
      order.note || null,
      order.lines.map((line) => line.item_id),
      order.lines.map((line) => line.qty),
      order.lines.map((line) => line.options || null),
    ];
    const { rows } = await this.sql
      .query<{ document: JsonText }>({
        name: 'place_order',
        text: 'select place_order($1, $2, $3, $4, $5, $6, $7, $8, $9) as document',
        values: [
          ...values,
          ...idempotencyHashes(key, [PARTNER, 'place'], values),
        ],
      })
      .catch(addRefusalReason);
    return rows[0]!.document;
  }

  async move(
    caller: Caller,
    id: Uuid,
    move: MoveOrderDto,
    key?: string,
  ): Promise<JsonText> {
    const mover = {
      id: caller.id,
      owner: scopeOwner(caller),
      party: caller.role,
    };
    const query = moveQuery(mover, id, move, key);
    const moved =
      caller.role === 'admin'
        ? await this.moveAndAudit(caller, id, move, query)
        : (await this.sql.query<Moved>(query)).rows[0];
    if (!moved) throw await this.moveRefusal(mover, id, move);
    return moved.document;
  }

  async moveForPartner(
    id: Uuid,
    move: MoveOrderDto,
    key?: string,
  ): Promise<JsonText> {
    const mover: Mover = {
      id: PARTNER,
      owner: null,
      party: move.to === 'cancelled' ? 'customer' : 'courier',
    };
    const { rows } = await this.sql.query<Moved>(
      moveQuery(mover, id, move, key),
    );
    if (!rows[0]) throw await this.moveRefusal(mover, id, move);
    return rows[0].document;
  }

  async addPrepTime(
    caller: Caller,
    id: Uuid,
    minutes: number,
    key?: string,
  ): Promise<JsonText> {
    const { rows } = await this.sql.query<{ document: JsonText }>(
      'select * from add_prep_time($1, $2, $3, $4, $5)',
      [
        id,
        caller.id,
        minutes,
        ...idempotencyHashes(key, [caller.id, 'prep-time', id], [minutes]),
      ],
    );
    if (rows[0]) return rows[0].document;
    const order = await this.current(caller.id, id);
    throw conflict(
      'order_conflict',
      'Time can be added only while an order is being prepared.',
      { order },
    );
  }

  private moveAndAudit(
    admin: Caller,
    id: Uuid,
    move: MoveOrderDto,
    query: QueryConfig,
  ): Promise<Moved | undefined> {
    return this.sql.transaction(async (client) => {
      const [moved] = (await client.query<Moved>(query)).rows;
      if (moved && !moved.repeated) {
        await this.audit.record(
          client,
          admin,
          'order.cancel',
          id,
          move.reason ?? '',
        );
      }
      return moved;
    });
  }

  /** Someone else's order is missing; a move that is another party's is forbidden; the rest conflict. */
  private async moveRefusal(
    { owner, party }: Mover,
    id: Uuid,
    { to }: MoveOrderDto,
  ): Promise<ApiError> {
    const order = await this.current(owner, id);
    if (
      to !== 'placed' &&
      !ORDER_STATUSES.some((from) => mayMove(party, from, to))
    ) {
      return forbidden(`You cannot mark an order as ${to}.`);
    }
    return conflict(
      'order_conflict',
      `This order is ${order.status}, so you cannot mark it as ${to}.`,
      { order },
    );
  }

  private async current(owner: Uuid | null, id: Uuid): Promise<Order> {
    return JSON.parse(await this.reader.one(owner, id)) as Order;
  }
}

function moveQuery(
  { id: moverId, owner, party }: Mover,
  id: Uuid,
  move: MoveOrderDto,
  key?: string,
): QueryConfig {
  const sources = ORDER_STATUSES.filter((from) =>
    mayMove(party, from, move.to),
  );
  const values = [move.to, move.prep_minutes ?? null, move.reason || null];
  return {
    name: 'move_order',
    text: 'select * from move_order($1, $2, $3, $4, $5, $6, $7, $8, $9)',
    values: [
      id,
      owner,
      party,
      sources,
      ...values,
      ...idempotencyHashes(key, [moverId, 'transition', id], values),
    ],
  };
}

function addRefusalReason(error: unknown): never {
  if (error instanceof DatabaseError && error.hint === 'store_not_accepting') {
    throw conflict(error.hint, error.message, { reason: error.detail });
  }
  throw error;
}
