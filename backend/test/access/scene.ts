import type { TestApi } from '../support';

export type Scene = Awaited<ReturnType<typeof makeScene>>;

/** One vendor with one of everything. */
export async function makeScene(api: TestApi) {
  const owner = await api.vendor();
  const admin = await api.admin();
  const customer = await api.customer();
  const store = await api.store(owner);
  const item = await api.item(store);
  const emptyCategory = await api.insert('menu_categories', {
    store_id: store.id,
    name: 'Empty',
    sort: 1,
  });
  const order = await api.order(store, { customer_id: customer.id });
  const accepted = await api.order(store, { customer_id: customer.id });
  await api.sql(
    `update orders set status = 'accepted', prep_minutes = 20 where id = $1`,
    [accepted.id],
  );
  const thread = await api.insert('chat_threads', {
    kind: 'order',
    order_id: accepted.id,
  });
  const support = await api.insert('chat_threads', {
    kind: 'support',
    store_id: store.id,
  });
  await api.insert('messages', {
    thread_id: support.id,
    sender_id: owner.id,
    body: 'Help',
  });
  const dispute = await api.insert('disputes', {
    order_id: accepted.id,
    opened_by: owner.id,
    reason: 'Late',
  });
  const announcement = await api.insert('announcements', {
    author_id: admin.id,
    title: 'Storm',
    body: 'Stay safe',
    audience: 'all',
    send_at: new Date('2027-02-01'),
  });
  return {
    owner,
    admin,
    customer,
    store,
    item,
    emptyCategory,
    order,
    accepted,
    thread,
    support,
    dispute,
    announcement,
  };
}
