import { useApi } from '../support';
import { connectDevice, untilDeviceIs } from './devices';

const api = useApi();
// Noon on a Monday, island time.
beforeEach(() => api.setClock('2027-02-01T17:00:00Z'));

async function storeWith(switches) {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  const path = `/stores/${store.id}`;
  if (switches) await vendor.patch(path, switches).expect(200);
  await api.sweep();

  /** The store's automatic pause after `seconds` more. */
  async function pauseAfter(seconds) {
    await api.advanceClock(seconds);
    // The first sweep marks orders late, and the second acts on that.
    await api.sweep();
    await api.sweep();
    return (await vendor.get(path).expect(200)).body.auto_pause_reason;
  }
  return { vendor, store, path, pauseAfter };
}

test('both pauses are off by default', async () => {
  const { store, pauseAfter } = await storeWith(null);
  await api.order(store);
  await api.order(store);
  expect(await pauseAfter(3600)).toBeNull();
});

describe('with no device listening', () => {
  const switches = { pause_when_unheard: true };

  test('pauses at 5 minutes, refuses orders, and reopens when a device returns', async () => {
    const { vendor, store, pauseAfter } = await storeWith(switches);
    const socket = await connectDevice(api, vendor, false);
    expect(await pauseAfter(299)).toBeNull();
    expect(await pauseAfter(1)).toBe('no_device');
    await socket.next(
      'store.status',
      (s) => s.auto_pause_reason === 'no_device' && !s.availability.accepting,
    );
    await expect(api.order(store)).rejects.toMatchObject({
      hint: 'store_not_accepting',
    });

    socket.send('heartbeat', { can_alert: true });
    await untilDeviceIs(api, vendor, 'listening');
    expect(await pauseAfter(0)).toBeNull();
    await api.order(store);
  });

  test('a device that listens for a moment starts the count again', async () => {
    const { vendor, pauseAfter } = await storeWith(switches);
    await pauseAfter(200);
    (await connectDevice(api, vendor)).close();
    await untilDeviceIs(api, vendor, 'offline');
    expect(await pauseAfter(299)).toBeNull();
    expect(await pauseAfter(1)).toBe('no_device');
  });

  test('the owner’s reopening gives 5 more minutes', async () => {
    const { vendor, path, pauseAfter } = await storeWith(switches);
    await pauseAfter(300);
    await vendor.delete(`${path}/pause`).expect(200);
    expect(await pauseAfter(299)).toBeNull();
    expect(await pauseAfter(1)).toBe('no_device');
  });

  test('a returning device leaves the owner’s own pause alone', async () => {
    const { vendor, path, pauseAfter } = await storeWith(switches);
    await pauseAfter(300);
    await vendor.post(`${path}/pause`, { until: 'reopened' });
    await connectDevice(api, vendor);
    expect((await vendor.get(path)).body).toMatchObject({
      auto_pause_reason: null,
      availability: { accepting: false, reason: 'paused' },
    });
  });

  test('a closed store is not paused until it opens unheard', async () => {
    const { vendor, path, pauseAfter } = await storeWith(switches);
    await vendor
      .put(`${path}/hours`, {
        ranges: [{ weekday: 1, opens: '13:00', closes: '22:00' }],
      })
      .expect(200);
    expect(await pauseAfter(3599)).toBeNull();
    expect(await pauseAfter(1)).toBe('no_device');
  });

  test('turning the switch off reopens', async () => {
    const { vendor, path, pauseAfter } = await storeWith(switches);
    await pauseAfter(300);
    await vendor.patch(path, { pause_when_unheard: false }).expect(200);
    expect(await pauseAfter(0)).toBeNull();
  });
});

describe('after timed-out orders', () => {
  const switches = { pause_after_timeouts: true };
  const move = (order, status) =>
    api.sql('update orders set status = $2 where id = $1', [order.id, status]);

  test('two in a row pause the store until its owner reopens it', async () => {
    const { vendor, store, path, pauseAfter } = await storeWith(switches);
    await api.order(store);
    expect(await pauseAfter(600)).toBeNull();
    await api.order(store);
    expect(await pauseAfter(599)).toBeNull();
    expect(await pauseAfter(1)).toBe('timed_out');

    await connectDevice(api, vendor);
    expect(await pauseAfter(3600)).toBe('timed_out');

    await vendor.delete(`${path}/pause`).expect(200);
    await api.order(store);
    expect(await pauseAfter(600)).toBeNull();
    await api.order(store);
    expect(await pauseAfter(600)).toBe('timed_out');
  });

  test.each([
    ['accepted', null],
    ['cancelled', 'timed_out'],
  ])(
    'with an order promptly %s between them, the pause is %p',
    async (status, reason) => {
      const { store, pauseAfter } = await storeWith(switches);
      await api.order(store);
      await pauseAfter(600);
      await move(await api.order(store), status);
      await api.order(store);
      expect(await pauseAfter(600)).toBe(reason);
    },
  );

  test('an order that was accepted late did not time out', async () => {
    const { store, pauseAfter } = await storeWith(switches);
    const slow = await api.order(store);
    await pauseAfter(600);
    await move(slow, 'accepted');
    await api.order(store);
    expect(await pauseAfter(600)).toBeNull();
  });

  test('timeouts from before the switch was turned on do not count', async () => {
    const { vendor, store, path, pauseAfter } = await storeWith(null);
    await api.order(store);
    await api.order(store);
    await pauseAfter(600);
    await vendor.patch(path, switches).expect(200);
    expect(await pauseAfter(1)).toBeNull();
  });
});
