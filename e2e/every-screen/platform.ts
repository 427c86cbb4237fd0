import { randomUUID } from 'node:crypto';
import type { TestApi } from '../../backend/test/support/test-api';

export const STORE = 'Miss Philomena’s Famous Conch Shack & Beachside Grill';
export const APPLICANT = 'Grand Turk Lighthouse Road Bakery and Coffee House';
export const ITEM = 'Blackened Grouper with Peas ’n’ Rice and Fried Plantain';
export const NOTE =
  'Severe peanut allergy, please use a clean pan. Gate code 4471, the villa behind the blue boat.';
export const MESSAGE =
  'The map sends couriers to the wrong gate, use https://maps.example.com/place/long-bay-beach-villas-north-service-entrance';
export const PROBLEM =
  'The courier left the bag in the sun for forty minutes, and the customer refused the conch salad.';
export const NEWS = 'Tropical storm watch for Providenciales and North Caicos';

const OWNER = {
  full_name: 'Philomena Alexandra Higgs-Lightbourne',
  email: 'philomena.higgs-lightbourne@conch-shack-and-grill.example.com',
  phone: '+16492311234',
};

/** A platform on which every screen has something to show, in the longest words that people really use. */
export async function busyPlatform(api: TestApi) {
  const admin = await api.admin({ full_name: 'Maximiliana Forbes-Missick' });
  const vendor = await api.vendor(OWNER);
  const customer = await api.customer({
    full_name: 'Bartholomew-Alexander Featherstonehaugh',
  });
  const store = await api.store(vendor, {
    name: STORE,
    address: 'Unit 14, Saltmills Plaza, Grace Bay Road, opposite the ferry',
    logo_url: await api.photo(vendor, 'logo'),
    rating: '4.7',
  });
  await api.store(vendor, { name: 'Salt Cay Café', island: 'salt_cay' });
  const item = await api.item(store, {
    name: ITEM,
    description: 'Caught this morning, with a mango and scotch bonnet salsa.',
    price: '1250.75',
  });
  const fritters = await api.item(store);
  await api.item(store, { name: 'Rum Punch', hidden_by_admin: true });
  await api.item(store, { name: 'Cracked Lobster', available: false });

  async function order(...moves: string[]) {
    const { body } = await api.partner
      .post('/partner/orders', {
        store_id: store.id,
        customer_id: customer.id,
        delivery_fee: '5.00',
        note: NOTE,
        lines: [
          { item_id: item.id, qty: 12, options: 'No onions, sauce apart' },
          { item_id: fritters.id, qty: 1 },
        ],
      })
      .expect(201);
    for (const to of moves) {
      const path = `/orders/${body.id}/transition`;
      const { ok } = await (['picked_up', 'delivered'].includes(to)
        ? api.partner.post(`/partner${path}`, { to })
        : vendor.post(path, {
            to,
            ...(to === 'accepted' && { prep_minutes: 20 }),
            ...(to === 'rejected' && { reason: 'Kitchen too busy' }),
          }));
      if (!ok) throw new Error(`The order did not become ${to}`);
    }
    return body;
  }
  const delivered = await order('accepted', 'ready', 'picked_up', 'delivered');
  await order('rejected');
  await order('accepted', 'ready');
  const accepted = await order('accepted');
  const placed = await order();

  async function thread(about: object, senders: { id: string }[]) {
    const { body } = await vendor.post('/threads', about);
    for (const [index, sender] of senders.entries()) {
      await api.insert('messages', {
        thread_id: body.id,
        sender_id: sender.id,
        client_id: randomUUID(),
        body: index === 0 ? MESSAGE : 'Thank you, we have passed that on.',
      });
    }
    return body;
  }
  const chat = await thread({ kind: 'order', order_id: delivered.id }, [
    customer,
    vendor,
  ]);
  const support = await thread({ kind: 'support', store_id: store.id }, [
    vendor,
    admin,
  ]);
  const { body: dispute } = await vendor
    .post('/disputes', {
      order_id: delivered.id,
      reason: PROBLEM,
      photo_urls: [await api.photo(vendor, 'evidence')],
    })
    .expect(201);

  const news = { title: NEWS, body: NOTE, audience: 'vendors' };
  await admin.post('/announcements', news).expect(201);
  await admin
    .post('/announcements', {
      ...news,
      send_at: new Date(Date.now() + 86_400_000).toISOString(),
    })
    .expect(201);
  await api.sweep();

  const applicant = await api.vendor({
    email: 'orders@grandturklighthouseroadbakery.example.com',
  });
  const application = await api.store(applicant, {
    name: APPLICANT,
    island: 'grand_turk',
    status: 'pending',
    document_urls: [await api.photo(applicant, 'document')],
  });

  return {
    admin,
    vendor,
    applicant,
    store,
    application,
    item,
    placed,
    accepted,
    delivered,
    chat,
    support,
    dispute,
  };
}

export type Platform = Awaited<ReturnType<typeof busyPlatform>>;
