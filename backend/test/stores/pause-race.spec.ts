import { Client } from 'pg';
import { eventually, onPostgres, useApi } from '../support';

const api = useApi();
const INSERT =
  'insert into orders (store_id, customer_id, subtotal, delivery_fee, total) values ($1, $2, 10, 0, 10) returning id';

it('puts every order that races a pause either on the board or nowhere', async () => {
  const vendor = await api.vendor();
  for (let round = 0; round < 5; round++) {
    const store = await api.store(vendor);
    const board = async () =>
      (
        await vendor.get(`/orders?store_id=${store.id}&status=placed`)
      ).body.items
        .map(({ id }: { id: string }) => id)
        .sort();
    const place = () =>
      Array.from({ length: 8 }, () =>
        api.order(store).catch((error: unknown) => error),
      );

    const early = place();
    const pause = vendor
      .post(`/stores/${store.id}/pause`, { minutes: 15 })
      .expect(200)
      .then(board);
    const results = (await Promise.all([...early, ...place()])) as {
      id?: string;
      detail?: string;
    }[];

    const placed = results.flatMap(({ id }) => id ?? []).sort();
    expect(await pause).toEqual(placed);
    expect(
      results.filter(({ id, detail }) => !id && detail !== 'paused'),
    ).toEqual([]);
  }
}, 120_000);

// The embedded database has one connection, so nothing in it can overlap.
if (onPostgres) {
  describe('with a transaction held open', () => {
    let held: Client;
    beforeEach(async () => {
      held = new Client(api.databaseUrl);
      await held.connect();
      await held.query('begin');
    });
    afterEach(() => held.end());

    const someoneWaits = () =>
      eventually(async () => {
        const waiting = await api.sql(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        expect(waiting).not.toHaveLength(0);
      });

    it('makes the pause wait for an order that came first', async () => {
      const vendor = await api.vendor();
      const store = await api.store(vendor);
      const { rows } = await held.query(INSERT, [
        store.id,
        (await api.customer()).id,
      ]);
      const pause = vendor
        .post(`/stores/${store.id}/pause`, { minutes: 15 })
        .then(({ status }) => status);
      await someoneWaits();
      await held.query('commit');
      expect(await pause).toBe(200);
      expect(
        (await vendor.get(`/orders?store_id=${store.id}`)).body.items,
      ).toMatchObject(rows);
    });

    it.each([
      [
        'a pause',
        'update stores set paused_indefinitely = true where id = $1',
        'paused',
      ],
      [
        'a change of hours',
        'delete from opening_hours where store_id = $1',
        'closed',
      ],
    ])('refuses an order that waited for %s', async (_, change, reason) => {
      const store = await api.store(await api.vendor());
      await held.query(change, [store.id]);
      const order = api.order(store).catch((error: unknown) => error);
      await someoneWaits();
      await held.query('commit');
      expect(await order).toMatchObject({
        hint: 'store_not_accepting',
        detail: reason,
      });
    });
  });
}
