import type { useApi } from '../support';

type Api = ReturnType<typeof useApi>;

/** A vendor with an open store, two items and a customer, and ways to order from it. */
export async function openShop(
  api: Api,
  storeColumns = {},
  customerName = 'Maria Forbes',
) {
  const vendor = await api.vendor();
  const store = await api.store(vendor, storeColumns);
  const customer = await api.customer({ full_name: customerName });
  const fritters = await api.item(store, {
    name: 'Conch Fritters',
    price: '12.50',
  });
  const punch = await api.item(store, { name: 'Piña Punch', price: '4.10' });

  const basket = (changes = {}) => ({
    store_id: store.id,
    customer_id: customer.id,
    delivery_fee: '5.00',
    lines: [{ item_id: fritters.id, qty: 2 }],
    ...changes,
  });
  const place = async (changes = {}) =>
    (await api.partner.post('/partner/orders', basket(changes)).expect(201))
      .body;
  const move = (order: { id: string }, body: object) =>
    vendor.post(`/orders/${order.id}/transition`, body);
  const partnerMove = (order: { id: string }, body: object) =>
    api.partner.post(`/partner/orders/${order.id}/transition`, body);
  const read = async (order: { id: string }) =>
    (await vendor.get(`/orders/${order.id}`).expect(200)).body;

  return {
    vendor,
    store,
    customer,
    fritters,
    punch,
    basket,
    place,
    move,
    partnerMove,
    read,
  };
}

export const ACCEPT = { to: 'accepted', prep_minutes: 20 };

/** The moves that bring a new order to each status. */
export const PATH_TO = {
  placed: [],
  accepted: ['accepted'],
  ready: ['accepted', 'ready'],
  picked_up: ['accepted', 'ready', 'picked_up'],
  delivered: ['accepted', 'ready', 'picked_up', 'delivered'],
  rejected: ['rejected'],
  cancelled: ['cancelled'],
};

export const setStatus = (api: Api, order: { id: string }, status: string) =>
  api.sql('update orders set status = $2 where id = $1 returning *', [
    order.id,
    status,
  ]);

export async function bringTo(
  api: Api,
  order: { id: string },
  status: keyof typeof PATH_TO,
) {
  for (const step of PATH_TO[status]) await setStatus(api, order, step);
}
