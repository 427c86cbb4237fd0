import type { Availability, Store, WeeklyRange } from '@food-delivery/domain';
import type { useApi } from '../support';

/** A new vendor with an approved store that has these hours. */
export async function storeWithHours(
  api: ReturnType<typeof useApi>,
  ranges: WeeklyRange[],
  columns = {},
) {
  const vendor = await api.vendor();
  const row = await api.store(vendor, { hours: false, ...columns });
  const path = `/stores/${row.id}`;
  await vendor.put(`${path}/hours`, { ranges }).expect(200);
  return {
    vendor,
    row,
    path,
    read: async () => (await vendor.get(path).expect(200)).body as Store,
    availability: async (at?: string) =>
      (
        await vendor
          .get(`${path}/availability${at ? `?at=${at}` : ''}`)
          .expect(200)
      ).body as Availability,
    /** What the database says to a direct INSERT: null, or the reason for refusing it. */
    refusal: () =>
      api.order(row).then(
        () => null,
        (error: { detail?: string }) => error.detail ?? error,
      ),
  };
}
