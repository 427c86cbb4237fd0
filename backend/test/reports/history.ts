import type { useApi } from '../support';

type Api = ReturnType<typeof useApi>;
type Store = Awaited<ReturnType<Api['store']>>;

const ROUTES_TO = {
  placed: [],
  accepted: ['accepted'],
  ready: ['accepted', 'ready'],
  picked_up: ['accepted', 'ready', 'picked_up'],
  delivered: ['accepted', 'ready', 'picked_up', 'delivered'],
  rejected: ['rejected'],
  cancelled: ['cancelled'],
};

export function move(api: Api, id: string, to: string) {
  return api.sql(
    `update orders set status = $2::order_status,
       prep_minutes = case when $2 = 'accepted' then 20 else prep_minutes end,
       reject_reason = case when $2 = 'rejected' then 'Too busy' end
     where id = $1`,
    [id, to],
  );
}

/** Takes an order through the database's own rules, at the clock's present time. */
export async function orderThrough(
  api: Api,
  store: Store,
  subtotal: string,
  { status = 'delivered' as keyof typeof ROUTES_TO, fee = '0' } = {},
) {
  const order = await api.order(store, {
    subtotal,
    delivery_fee: fee,
    total: (Number(subtotal) + Number(fee)).toFixed(2),
  });
  for (const step of ROUTES_TO[status]) await move(api, order.id, step);
  return order;
}

export async function refund(
  api: Api,
  order: Awaited<ReturnType<Api['order']>>,
  amount: string,
) {
  const dispute = await api.insert('disputes', {
    order_id: order.id,
    opened_by: order.customer_id,
    reason: 'Cold',
  });
  await api.sql(
    `update disputes set status = 'resolved', outcome = 'partial_refund', refund_amount = $2 where id = $1`,
    [dispute.id, amount],
  );
}
