import { fromCents } from '@food-delivery/domain';
import fc from 'fast-check';
import { useApi } from '../support';
import { orderThrough, refund } from './history';

const api = useApi();

const HOUR = 3_600_000;
const islandDay = new Intl.DateTimeFormat('en-CA', {
  timeZone: 'America/Grand_Turk',
});
const sum = (values: number[]) =>
  values.reduce((total, value) => total + value, 0);
const halfUp = (top: number, bottom: number) =>
  Number((2n * BigInt(top) + BigInt(bottom)) / (2n * BigInt(bottom)));

const sale = fc.record({
  store: fc.nat(1),
  hour: fc.nat(95),
  cents: fc.integer({ min: 1, max: 999_999 }),
  feeCents: fc.nat(1500),
  ratePerMille: fc.oneof(fc.constant(150), fc.nat(1000)),
  status: fc.constantFrom(
    'delivered',
    'delivered',
    'delivered',
    'cancelled',
    'rejected',
  ),
  refund: fc.option(
    fc.record({
      percent: fc.integer({ min: 1, max: 100 }),
      hoursLater: fc.nat(48),
    }),
    { freq: 2 },
  ),
});

// Each window holds a change of the clocks.
it.each(['2027-03-12T05:00:00Z', '2027-11-05T04:00:00Z'])(
  'agrees with integer arithmetic, and the platform report with Earnings, from %s',
  async (start) => {
    const at = (hour: number) => new Date(Date.parse(start) + hour * HOUR);
    const dayOf = (hour: number) => islandDay.format(at(hour));
    const admin = await api.admin();
    const vendor = await api.vendor();

    await fc.assert(
      fc.asyncProperty(
        fc.array(sale, { maxLength: 10, size: 'max' }),
        fc.nat(2),
        fc.nat(3),
        async (drawn, first, length) => {
          await api.sql('truncate orders cascade');
          const stores = [await api.store(vendor), await api.store(vendor)];
          const sales = drawn.map((one) => ({
            ...one,
            refundCents: Math.ceil(
              ((one.cents + one.feeCents) * (one.refund?.percent ?? 0)) / 100,
            ),
            refundHour: one.hour + (one.refund?.hoursLater ?? 0),
          }));
          for (const one of sales) {
            const store = stores[one.store]!;
            await api.setClock(at(one.hour).toISOString());
            await api.sql(
              'update stores set commission_rate = $2::numeric / 1000 where id = $1',
              [store.id, one.ratePerMille],
            );
            const order = await orderThrough(api, store, fromCents(one.cents), {
              status: one.status,
              fee: fromCents(one.feeCents),
            });
            if (!one.refund) continue;
            await api.setClock(at(one.refundHour).toISOString());
            await refund(api, order, fromCents(one.refundCents));
          }

          const [from, to] = [
            dayOf(first * 24 + 12),
            dayOf((first + length) * 24 + 12),
          ];
          const inRange = (hour: number) =>
            dayOf(hour) >= from && dayOf(hour) <= to;
          const platform = (
            await admin
              .get(`/reports/platform?from=${from}&to=${to}`)
              .expect(200)
          ).body;
          const commissions = [];

          for (const [index, store] of stores.entries()) {
            const delivered = sales.filter(
              (one) => one.store === index && one.status === 'delivered',
            );
            const counted = delivered.filter((one) => inRange(one.hour));
            const gross = sum(counted.map((one) => one.cents));
            const commission = halfUp(
              sum(counted.map((one) => one.cents * one.ratePerMille)),
              1000,
            );
            const refunds = sum(
              delivered
                .filter((one) => inRange(one.refundHour))
                .map((one) => one.refundCents),
            );
            const money = {
              gross: fromCents(gross),
              commission: fromCents(commission),
              refunds: fromCents(refunds),
              net: fromCents(gross - commission - refunds),
              order_count: counted.length,
            };
            commissions.push(commission);

            const { body } = await vendor
              .get(
                `/reports/earnings?store_id=${store.id}&from=${from}&to=${to}`,
              )
              .expect(200);
            expect(body).toMatchObject({
              ...money,
              average_order_value: gross
                ? fromCents(halfUp(gross, counted.length))
                : null,
            });
            expect(body.by_day).toHaveLength(length + 1);
            for (const day of body.by_day) {
              expect(day.gross).toBe(
                fromCents(
                  sum(
                    counted
                      .filter((one) => dayOf(one.hour) === day.date)
                      .map((one) => one.cents),
                  ),
                ),
              );
            }
            expect(
              platform.top_vendors.filter(
                (row: { store_id: string }) => row.store_id === store.id,
              ),
            ).toMatchObject(gross || refunds ? [money] : []);
          }
          expect(platform.commission).toBe(fromCents(sum(commissions)));
        },
      ),
      { seed: 2027, numRuns: 15 },
    );
  },
  180_000,
);
