import type {
  DateRange,
  Earnings,
  Order,
  OrderQuery,
  Page,
  PlatformReport,
  StorePerformance,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';

export type EarningsQuery = DateRange & { store_id: Uuid };

export async function fetchEarnings(params: EarningsQuery): Promise<Earnings> {
  return (await http.get<Earnings>('/reports/earnings', { params })).data;
}

export async function fetchPlatformReport(
  params: DateRange,
): Promise<PlatformReport> {
  return (await http.get<PlatformReport>('/reports/platform', { params })).data;
}

export async function fetchPerformance(
  store_id: Uuid,
): Promise<StorePerformance> {
  return (
    await http.get<StorePerformance>('/reports/performance', {
      params: { store_id },
    })
  ).data;
}

export async function fetchOrderHistory(
  params: OrderQuery,
): Promise<Page<Order>> {
  return (await http.get<Page<Order>>('/orders', { params })).data;
}
