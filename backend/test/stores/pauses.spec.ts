import { useApi } from '../support';
import { daily, utc } from './hours-fixtures';
import { storeWithHours } from './store-setup';

const api = useApi();
// Noon on the islands.
beforeEach(() => api.setClock(utc('01-15 17:00')));
const lunchAndDinner = [...daily('11:00', '14:00'), ...daily('18:00', '22:00')];

describe('the owner’s pause', () => {
  it('refuses orders for its minutes, and ends by itself', async () => {
    const store = await storeWithHours(api, lunchAndDinner);
    const { body } = await store.vendor
      .post(`${store.path}/pause`, { minutes: 30 })
      .expect(200);
    expect(body).toMatchObject({
      pause_until: utc('01-15 17:30'),
      availability: {
        accepting: false,
        reason: 'paused',
        open: true,
        accepting_at: utc('01-15 17:30'),
      },
    });
    await api.setClock(utc('01-15 17:29:59'));
    expect(await store.refusal()).toBe('paused');
    await api.setClock(utc('01-15 17:30'));
    expect(await store.refusal()).toBeNull();
    expect((await store.read()).pause_until).toBeNull();
  });

  it('counts elapsed time when the clocks go back', async () => {
    await api.setClock(utc('11-07 05:45'));
    const { vendor, path } = await storeWithHours(api, daily('00:00', '00:00'));
    const { body } = await vendor
      .post(`${path}/pause`, { minutes: 30 })
      .expect(200);
    expect(body.availability.accepting_at).toBe(utc('11-07 06:15'));
  });

  it('says when orders really resume if it ends after closing time', async () => {
    await api.setClock(utc('01-15 18:30'));
    const { vendor, path } = await storeWithHours(api, lunchAndDinner);
    const { body } = await vendor
      .post(`${path}/pause`, { minutes: 60 })
      .expect(200);
    expect(body).toMatchObject({
      pause_until: utc('01-15 19:30'),
      availability: { accepting_at: utc('01-15 23:00') },
    });
  });

  it('lasts until the next opening or until reopened, each replacing the last', async () => {
    const { vendor, path } = await storeWithHours(api, lunchAndDinner);
    const pause = async (request: object) =>
      (await vendor.post(`${path}/pause`, request).expect(200)).body;
    expect(await pause({ until: 'next_opening' })).toMatchObject({
      pause_until: utc('01-15 23:00'),
      paused_indefinitely: false,
    });
    expect(await pause({ until: 'reopened' })).toMatchObject({
      pause_until: null,
      paused_indefinitely: true,
      availability: { accepting_at: null },
    });
    expect(await pause({ minutes: 15 })).toMatchObject({
      pause_until: utc('01-15 17:15'),
      paused_indefinitely: false,
    });
  });

  it.each([
    [{}],
    [{ minutes: 45 }],
    [{ until: 'later' }],
    [{ minutes: 15, until: 'reopened' }],
    [{ until: 'next_opening' }],
  ])('refuses %j for a store that never closes', async (request) => {
    const store = await storeWithHours(api, daily('00:00', '00:00'));
    await store.vendor.post(`${store.path}/pause`, request).expect(422);
    expect(await store.refusal()).toBeNull();
  });

  it('never opens the store outside its hours by reopening', async () => {
    const store = await storeWithHours(api, lunchAndDinner);
    await store.vendor
      .post(`${store.path}/pause`, { until: 'reopened' })
      .expect(200);
    await api.setClock(utc('01-15 20:00'));
    await store.vendor.delete(`${store.path}/pause`).expect(200);
    expect(await store.refusal()).toBe('closed');
  });

  it('covers all of an owner’s approved stores, and nobody else’s', async () => {
    const { vendor, row } = await storeWithHours(api, lunchAndDinner);
    const second = await api.store(vendor);
    await api.store(vendor, { status: 'pending' });
    const neighbour = await storeWithHours(api, lunchAndDinner);

    const paused = await vendor
      .post('/stores/pause', { minutes: 15 })
      .expect(200);
    expect(
      paused.body.items.map(({ id }: { id: string }) => id).sort(),
    ).toEqual([row.id, second.id].sort());
    expect(paused.body.items).toMatchObject([
      { availability: { reason: 'paused' } },
      { availability: { reason: 'paused' } },
    ]);
    expect(await neighbour.refusal()).toBeNull();

    const reopened = await vendor.delete('/stores/pause').expect(200);
    expect(reopened.body.items).toMatchObject([
      { availability: { reason: null } },
      { availability: { reason: null } },
    ]);
  });

  it('leaves an order in progress alone', async () => {
    const { vendor, row, path } = await storeWithHours(api, lunchAndDinner);
    const order = await api.order(row);
    await vendor.post(`${path}/pause`, { until: 'reopened' }).expect(200);
    await vendor
      .post(`/orders/${order.id}/transition`, {
        to: 'accepted',
        prep_minutes: 20,
      })
      .expect(200);
  });
});

describe('pauses from several sources', () => {
  it('are each cleared only by their own source', async () => {
    const admin = await api.admin();
    const store = await storeWithHours(api, lunchAndDinner);
    await admin
      .post(`${store.path}/admin-pause`, { reason: 'Inspection' })
      .expect(200);
    await api.sql(
      "update stores set pause_when_unheard = true, auto_pause_reason = 'no_device' where id = $1",
      [store.row.id],
    );

    await store.vendor.delete(`${store.path}/admin-pause`).expect(403);
    const reopened = await store.vendor
      .delete(`${store.path}/pause`)
      .expect(200);
    expect(reopened.body).toMatchObject({
      auto_pause_reason: null,
      admin_pause_reason: 'Inspection',
      availability: { reason: 'paused', accepting_at: null },
    });

    await store.vendor.post(`${store.path}/pause`, { minutes: 15 }).expect(200);
    await admin.delete(`${store.path}/pause`).expect(403);
    await admin.delete(`${store.path}/admin-pause`).expect(200);
    expect((await store.availability()).accepting_at).toBe(utc('01-15 17:15'));

    const audited = await api.sql(
      'select action, detail from audit_logs where target_id = $1 order by action',
      [store.row.id],
    );
    expect(audited).toEqual([
      { action: 'store.pause', detail: 'Inspection' },
      { action: 'store.resume', detail: '' },
    ]);
  });

  it('include a whole island, stores that join it later too', async () => {
    const admin = await api.admin();
    const onSaltCay = () =>
      storeWithHours(api, lunchAndDinner, { island: 'salt_cay' });
    const [store, inspected, elsewhere] = [
      await onSaltCay(),
      await onSaltCay(),
      await storeWithHours(api, lunchAndDinner),
    ];
    await admin
      .post(`${inspected.path}/admin-pause`, { reason: 'Inspection' })
      .expect(200);
    const socket = await api.socket(store.vendor);

    await admin.put('/island-pauses/salt_cay', { reason: ' ' }).expect(422);
    await admin.put('/island-pauses/atlantis', { reason: 'Storm' }).expect(404);
    const { body: pause } = await admin
      .put('/island-pauses/salt_cay', { reason: 'Storm' })
      .expect(200);
    await admin
      .get('/island-pauses')
      .expect(200, { items: [pause], next_cursor: null });
    expect(
      await socket.next(
        'store.status',
        (heard) => !heard.availability.accepting,
      ),
    ).toMatchObject({
      admin_pause_reason: 'Storm',
      admin_pause_scope: 'island',
    });
    expect(await (await onSaltCay()).refusal()).toBe('paused');
    expect(await elsewhere.refusal()).toBeNull();

    await store.vendor.patch(store.path, { island: 'grand_turk' }).expect(422);
    await admin.delete(`${store.path}/admin-pause`).expect(200);
    expect(await store.refusal()).toBe('paused');

    await admin.delete('/island-pauses/salt_cay').expect(204);
    expect(await store.refusal()).toBeNull();
    expect(await inspected.refusal()).toBe('paused');
    expect(
      await api.sql(
        'select action from audit_logs where target_id = $1 order by action',
        [pause.id],
      ),
    ).toEqual([{ action: 'island.pause' }, { action: 'island.resume' }]);
  });
});

describe('busy mode', () => {
  it('shows to the customer side, still takes orders, and ends by itself or by hand', async () => {
    const store = await storeWithHours(api, lunchAndDinner);
    const seen = async () =>
      (await api.partner.get(`/partner${store.path}`).expect(200)).body;
    await store.vendor.post(`${store.path}/busy`, { minutes: 25 }).expect(422);
    await store.vendor.post(`${store.path}/busy`, { minutes: 20 }).expect(200);
    expect(await seen()).toMatchObject({
      busy_minutes: 20,
      busy_until: utc('01-15 18:00'),
      availability: { accepting: true },
    });

    await api.advanceClock(3600);
    expect(await seen()).toMatchObject({ busy_minutes: 0, busy_until: null });

    await store.vendor.post(`${store.path}/busy`, { minutes: 10 }).expect(200);
    await store.vendor.delete(`${store.path}/busy`).expect(200);
    expect((await seen()).busy_minutes).toBe(0);
  });
});

describe('the passing of time', () => {
  async function moveTo(at: string) {
    await api.setClock(utc(at));
    await api.sweep();
  }

  it('is announced when a pause, a busy spell or a range ends or starts, and not otherwise', async () => {
    const store = await storeWithHours(api, lunchAndDinner);
    await store.vendor.post(`${store.path}/busy`, { minutes: 10 }).expect(200);
    await store.vendor.post(`${store.path}/pause`, { minutes: 15 }).expect(200);
    let { version } = await store.read();
    const socket = await api.socket(store.vendor);

    for (const [at, change] of [
      [
        '01-15 17:15',
        { pause_until: null, busy_minutes: 10, availability: { reason: null } },
      ],
      ['01-15 18:00', { busy_minutes: 0 }],
      ['01-15 19:00', { availability: { reason: 'closed' } }],
      [
        '01-15 23:00',
        { availability: { reason: null, next_close: utc('01-16 03:00') } },
      ],
    ] as const) {
      await moveTo(at);
      version += 1;
      expect(
        await socket.next('store.status', (heard) => heard.version === version),
      ).toMatchObject(change);
    }
    await moveTo('01-16 02:59');
    expect((await store.read()).version).toBe(version);
  });

  it('is announced at the midnight that starts a special date', async () => {
    const store = await storeWithHours(api, lunchAndDinner);
    await store.vendor
      .put(`${store.path}/special-hours/2027-01-16`, {
        ranges: [],
        label: 'Regatta',
      })
      .expect(200);
    await moveTo('01-16 04:00');
    const socket = await api.socket(store.vendor);
    await moveTo('01-16 05:00');
    expect(
      await socket.next(
        'store.status',
        (heard) => heard.special_label !== null,
      ),
    ).toMatchObject({ special_label: 'Regatta' });
  });

  it.each([
    [{ until: 'reopened' }, 1],
    [{ until: 'next_opening' }, 0],
  ])(
    'after a lunchtime pause %j, reminds %i time(s) when dinner opens',
    async (pause, reminders) => {
      const store = await storeWithHours(api, lunchAndDinner);
      const socket = await api.socket(store.vendor);
      await store.vendor.post(`${store.path}/pause`, pause).expect(200);
      for (const at of ['01-15 19:00', '01-15 23:00', '01-15 23:01'])
        await moveTo(at);

      await store.vendor.patch(store.path, { name: 'Last change' }).expect(200);
      await socket.next('store.status', ({ name }) => name === 'Last change');
      expect(
        socket.frames.filter(({ event }) => event === 'store.reminder'),
      ).toEqual(
        Array(reminders).fill({
          event: 'store.reminder',
          data: { store_id: store.row.id },
        }),
      );
    },
  );
});
