import { openDispute } from '@/services/disputeService';
import { addCategory, addItem } from '@/services/menuService';
import { createStore } from '@/services/vendorService';
import { launchApp, NETWORK_ERROR, refusal, server } from '../support';

const CREATES = {
  '/menu-items': (name: string) =>
    addItem({ store_id: 's', category_id: 'c', name, price: '9.50' }),
  '/menu-categories': (name: string) => addCategory({ store_id: 's', name }),
  '/disputes': (reason: string) => openDispute({ order_id: 'o', reason }),
  '/stores': (name: string) =>
    createStore({
      name,
      phone: '+16492311234',
      island: 'salt_cay',
      address: '1 Front St',
      category: 'Cafe',
    }),
};

it.each(Object.entries(CREATES))(
  'repeats POST %s under one key until its effect is known',
  async (path, create) => {
    await launchApp();
    const route = `POST ${path}`;
    for (const [name, reply] of [
      ['Soup', NETWORK_ERROR],
      ['Stew', NETWORK_ERROR],
      ['Soup', refusal(503)],
      ['Soup', {}],
      ['Soup', refusal(404)],
      ['Soup', {}],
    ] as const) {
      server.once(route, reply);
      await Promise.allSettled([create(name)]);
    }
    const keys = server
      .calls(route)
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 1, 0, 0, 4, 5]);
  },
);
