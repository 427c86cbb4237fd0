import type { useApi } from '../support';

/** A vendor with a $30 order, its customer, and the order's thread. */
export async function orderScene(api: ReturnType<typeof useApi>) {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  const customer = await api.customer({ full_name: 'Sample Customer' });
  const order = await api.order(store, {
    customer_id: customer.id,
    subtotal: 25,
    delivery_fee: 5,
    total: 30,
  });
  const { body: thread } = await vendor
    .post('/threads', { kind: 'order', order_id: order.id })
    .expect(201);
  const customerSays = (body: string, rest = {}) =>
    api.partner.post(`/partner/threads/${thread.id}/messages`, {
      customer_id: customer.id,
      body,
      ...rest,
    });
  return { vendor, store, customer, order, thread, customerSays };
}
