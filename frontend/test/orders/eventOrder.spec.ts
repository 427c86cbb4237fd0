import {
  ORDER_MOVES,
  type Order,
  type OrderStatus,
} from '@food-delivery/domain';
import fc from 'fast-check';
import { signIn, signOut } from '@/store/session';
import { anOrder, launchApp, moved, server, store } from '../support';

const step = fc.record({
  kind: fc.constantFrom(
    'place',
    'move',
    'move',
    'deliver',
    'deliver',
    'repeat',
    'lose',
    'reconnect',
    'wait',
  ),
  pick: fc.nat(1000),
});

test('whatever is duplicated, reordered or dropped, the app ends equal to the server', async () => {
  await launchApp();
  const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 50 }),
      async (steps) => {
        server.orders.clear();
        server.delayMs = 0;
        await store.dispatch(signOut());
        await store.dispatch(signIn({ email: 'a@example.com', password: 'p' }));
        await wait(0);
        // Slow, short pages let orders change under a refetch.
        server.delayMs = 100;
        server.pageRows = 2;

        const onTheWay: Order[] = [];
        let lost = false;
        const write = (order: Order) => {
          server.orders.set(order.id, order);
          onTheWay.push(order);
        };
        const send = (order: Order) =>
          server.socket.emit(
            order.version === 1 ? 'order.created' : 'order.updated',
            order,
          );

        for (const { kind, pick } of steps) {
          const one = <Item>(items: Item[]) => items[pick % items.length];
          const take = () => onTheWay.splice(pick % onTheWay.length, 1);
          const order = one([...server.orders.values()]);
          const to = order && one(Object.keys(ORDER_MOVES[order.status]));
          if (kind === 'place') write(anOrder());
          if (kind === 'move' && to) write(moved(order, to as OrderStatus));
          if (kind === 'deliver') take().forEach(send);
          if (kind === 'repeat' && onTheWay.length > 0) send(one(onTheWay)!);
          if (kind === 'lose') lost = take().length > 0 || lost;
          if (kind === 'wait') await wait(pick);
          if (kind === 'reconnect') {
            server.socket.drop();
            lost = false;
            await wait(1000);
          }
        }
        // The server follows every loss with a closed socket or a resync.
        if (lost) server.socket.emit('resync', {});
        onTheWay.reverse().forEach(send);
        await wait(5000);

        const { byId, noticeIds } = store.getState().orders;
        const truth = [...server.orders.values()];
        expect(byId).toEqual(Object.fromEntries(server.orders));
        expect([...noticeIds].sort()).toEqual(
          truth
            .filter(({ status }) => status === 'cancelled')
            .map(({ id }) => id),
        );
      },
    ),
    { seed: 20270115, numRuns: 60 },
  );
});
