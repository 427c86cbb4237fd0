import { isDeepStrictEqual } from 'node:util';
import type { Order } from '@food-delivery/domain';
import type { Sql } from '../bench/support/database';
import { LINES_PER_ORDER } from '../bench/support/history';
import { orderNoticeId } from '../frontend/src/store/alerts/notices';
import type { Traffic } from './traffic';

export interface Finding {
  target: string;
  checked: number;
  /** What broke the target. */
  misses: string[];
}

/** Has the database note each time that it raises a reminder or sends an announcement. */
export const COUNT_RAISES = `
  create table raises (id uuid not null);
  create function count_raise() returns trigger language plpgsql as
    $$ begin insert into public.raises values (new.id); return null; end $$;
  create trigger count_raise after update of reminded_at on orders for each row execute function count_raise();
  create trigger count_raise after update of status on announcements for each row execute function count_raise();
  create trigger count_first_raise after insert on announcements
    for each row when (new.status = 'sent') execute function count_raise();`;

export function check<Item>(
  target: string,
  items: Iterable<Item>,
  fault: (item: Item) => string | false,
): Finding {
  const all = [...items];
  const misses = all.map(fault).filter((miss) => miss !== false);
  return {
    target,
    checked: all.length,
    misses: all.length > 0 ? misses : ['Nothing was there to check'],
  };
}

function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string | null,
): (key: string) => Item[] {
  const groups = new Map<string | null, Item[]>();
  for (const item of items)
    groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return (key) => groups.get(key) ?? [];
}

/** The alert and the reminder come after the last reply, and change nothing else. */
const withoutAlerts = ({
  version,
  alerted_at,
  reminded_at,
  ...rest
}: Order): object => rest;

function auditOrders(
  stored: Order[],
  { orders, kitchens, failures }: Traffic,
): Finding[] {
  const withNote = groupBy(stored, ({ note }) => note);
  const ofStore = groupBy(stored, ({ store_id }) => store_id);
  return [
    {
      target: 'No call refused or left unanswered',
      checked: orders.size,
      misses: failures,
    },
    check(
      'Each acknowledged order stored once, whole, as last acknowledged',
      orders,
      ([note, reply]) => {
        const [order, ...copies] = withNote(note);
        if (!order || copies.length > 0)
          return `${note} is ${order ? 'doubled' : 'lost'}`;
        const whole =
          order.lines.length === LINES_PER_ORDER &&
          (order.prep_minutes ?? 0) <= 25;
        return (
          !(
            whole &&
            isDeepStrictEqual(withoutAlerts(order), withoutAlerts(reply))
          ) && `${note} differs`
        );
      },
    ),
    check(
      'Each board equal to the database, field by field',
      kitchens,
      ({ store, device }) => {
        const expected = Object.fromEntries(
          ofStore(store.id).map((order) => [order.id, order]),
        );
        return (
          !isDeepStrictEqual(device.board, expected) &&
          `The board of ${store.id} differs`
        );
      },
    ),
  ];
}

async function auditMessages(
  sql: Sql,
  { kitchens, customerMessages }: Traffic,
): Promise<Finding> {
  const stored = await sql<{ thread_id: string; body: string }>(
    'select thread_id, body from messages order by created_at',
  );
  const withBody = groupBy(stored, ({ body }) => body);
  const inThread = groupBy(stored, ({ thread_id }) => thread_id);
  const sent = [
    ...customerMessages.map((body) => ({ body, inPlace: true })),
    ...kitchens.flatMap(({ written, supportThreadId }) =>
      written.map((body, n) => ({
        body,
        inPlace: inThread(supportThreadId)[n]?.body === body,
      })),
    ),
  ];
  return check(
    'Each message stored once, in the order written',
    sent,
    ({ body, inPlace }) => {
      const copies = withBody(body).length;
      return copies === 1
        ? !inPlace && `"${body}" is out of order`
        : `"${body}" is stored ${copies} times`;
    },
  );
}

async function auditAlerts(
  sql: Sql,
  stored: Order[],
  { kitchens, announcements }: Traffic,
): Promise<Finding[]> {
  const raises = groupBy(await sql('select id from raises'), ({ id }) => id);
  const devices = new Map(
    kitchens.map(({ store, device }) => [store.id, device]),
  );
  const alertsFor = ({ id, store_id }: Order): string[] =>
    devices.get(store_id)!.alerts.get(orderNoticeId(id)) ?? [];
  const waiting = stored.filter(({ status }) => status === 'placed');
  const reminded = stored.filter(
    ({ status, reminded_at }) => status === 'placed' || reminded_at,
  );
  return [
    check(
      'Each waiting order announced, and the server told so',
      waiting,
      (order) =>
        (alertsFor(order).length === 0 || !order.alerted_at) &&
        `${order.note} went unheard`,
    ),
    check('Each reminder raised once, and sounded once', reminded, (order) => {
      const raised = raises(order.id).length;
      const sounded = alertsFor(order).filter((title) =>
        /still waiting/i.test(title),
      ).length;
      // One that was answered meanwhile need not ring again.
      const least = order.status === 'placed' ? 1 : 0;
      return (
        (raised !== 1 || sounded < least || sounded > 1) &&
        `${order.note}: raised ${raised}, sounded ${sounded}`
      );
    }),
    check(
      'Each announcement sent once, and pushed to no device twice',
      await sql('select id from announcements'),
      ({ id }) => {
        const twice = kitchens.some(
          ({ device }) =>
            device.announcementsHeard.filter((heard) => heard === id).length >
            1,
        );
        const raised = raises(id).length;
        return (
          (raised !== 1 || twice || !announcements.includes(id)) &&
          `${id}: raised ${raised}, pushed twice: ${twice}`
        );
      },
    ),
  ];
}

/** Compares what the clients were told, and what the devices hold, with the tables. */
export async function audit(sql: Sql, traffic: Traffic): Promise<Finding[]> {
  const rows = await sql<{ document: string }>(
    'select document from order_documents',
  );
  const stored = rows.map(({ document }) => JSON.parse(document) as Order);
  const kept = new Set(
    (await sql('select id from announcements')).map(({ id }) => id),
  );
  return [
    ...auditOrders(stored, traffic),
    await auditMessages(sql, traffic),
    ...(await auditAlerts(sql, stored, traffic)),
    check(
      'Each acknowledged announcement kept',
      traffic.announcements,
      (id) => !kept.has(id) && `${id} is lost`,
    ),
  ];
}
