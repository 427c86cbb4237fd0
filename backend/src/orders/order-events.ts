import type { OrderStatus, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { SqlPool } from '../database/sql-pool';
import { type Change, ChangeRelay } from '../realtime/change-relay';
import { SocketHub } from '../realtime/socket-hub';
import type { JsonText } from './json-text';

/** The triggers notify under the names of the socket's events. */
const EVENTS = ['order.created', 'order.updated', 'order.reminder'] as const;
type OrderEvent = (typeof EVENTS)[number];

interface ChangedOrder {
  id: Uuid;
  owner_id: Uuid;
  status: OrderStatus;
  document: JsonText;
}

/** Sends each changed order, as it now is, to the devices that may see it. */
@Injectable()
export class OrderEvents {
  constructor(
    private readonly sql: SqlPool,
    private readonly hub: SocketHub,
    relay: ChangeRelay,
  ) {
    relay.inBatches(EVENTS, (changes) => this.deliver(changes));
  }

  private async deliver(changes: Change<OrderEvent>[]): Promise<void> {
    const { rows } = await this.sql.query<ChangedOrder>({
      name: 'changed_orders',
      text: 'select * from changed_orders($1)',
      values: [changes.map(({ id }) => id)],
    });
    const orders = new Map(rows.map((order) => [order.id, order]));
    const sent = new Set<Uuid>();

    for (const { kind, id } of changes) {
      const order = orders.get(id);
      if (!order) continue;
      // An order that was answered in the meantime must not ring again.
      const event =
        kind === 'order.reminder' && order.status !== 'placed'
          ? 'order.updated'
          : kind;
      if (event === 'order.updated' && sent.has(id)) continue;
      sent.add(id);
      this.hub.jsonToOwnerAndAdmins(order.owner_id, event, order.document);
    }
  }
}
