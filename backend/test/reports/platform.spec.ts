import { useApi } from '../support';
import { move, orderThrough, refund } from './history';

const api = useApi();

describe('the platform report', () => {
  async function report(day: string) {
    const admin = await api.admin();
    return (
      await admin.get(`/reports/platform?from=${day}&to=${day}`).expect(200)
    ).body;
  }

  it('adds up the stores’ rounded figures, and counts rejections apart', async () => {
    await api.setClock('2028-02-01T17:00:00Z');
    const vendor = await api.vendor();
    const [small, large] = [
      await api.store(vendor, { name: 'Small' }),
      await api.store(vendor, { name: 'Large' }),
    ];
    await api.store(vendor, { name: 'Idle' });
    await orderThrough(api, small, '4.10', { fee: '3' });
    await refund(
      api,
      await orderThrough(api, large, '10.10', { fee: '4' }),
      '1',
    );
    for (const status of [
      'cancelled',
      'cancelled',
      'rejected',
      'ready',
    ] as const) {
      await orderThrough(api, small, '50', { status, fee: '9' });
    }

    expect(await report('2028-02-01')).toMatchObject({
      revenue: '14.20',
      // 0.62 + 1.52. Rounding the platform's total instead would give 2.13.
      commission: '2.14',
      delivery_fees: '7.00',
      refunds: '1.00',
      order_count: 2,
      cancellations: 2,
      rejections: 1,
      top_vendors: [
        { store_id: large.id, name: 'Large', gross: '10.10', net: '7.58' },
        { store_id: small.id, name: 'Small', gross: '4.10', net: '3.48' },
      ],
    });
  });

  it('counts the profiles created on the island days of the range', async () => {
    await api.setClock('2028-03-02T04:59:59Z');
    await api.vendor();
    await api.customer();
    await api.customer();
    await api.advanceClock(1);
    await api.customer();

    expect(await report('2028-03-01')).toMatchObject({
      new_customers: 2,
      new_vendors: 1,
      revenue: '0.00',
      top_vendors: [],
    });
  });
});

describe('store performance', () => {
  it('counts timed-out orders against the rate, and not early cancellations', async () => {
    await api.setClock('2028-05-01T17:00:00Z');
    const admin = await api.admin();
    const store = await api.store(await api.vendor());
    const performance = async () =>
      (await admin.get(`/reports/performance?store_id=${store.id}`).expect(200))
        .body;
    const order = (status: 'placed' | 'accepted' | 'rejected' | 'cancelled') =>
      orderThrough(api, store, '10', { status });

    await order('cancelled');
    expect(await performance()).toEqual({
      acceptance_rate: null,
      average_prep_minutes: null,
    });

    await order('rejected');
    const prompt = await order('accepted');
    const [acceptedLate, timedOut] = [
      await order('placed'),
      await order('placed'),
    ];
    await api.advanceClock(600);
    await api.sweep();
    await move(api, prompt.id, 'ready');
    await move(api, acceptedLate.id, 'accepted');
    await move(api, timedOut.id, 'cancelled');
    await api.advanceClock(900);
    await move(api, acceptedLate.id, 'ready');
    await order('placed');
    expect(await performance()).toEqual({
      acceptance_rate: 0.5,
      average_prep_minutes: 12.5,
    });

    await api.setClock('2028-05-31T03:59:59Z');
    expect((await performance()).average_prep_minutes).toBe(12.5);
    await api.advanceClock(1);
    expect(await performance()).toEqual({
      acceptance_rate: null,
      average_prep_minutes: null,
    });
  });
});
