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
import {
  fetchEarnings,
  fetchOrderHistory,
  fetchPerformance,
  fetchPlatformReport,
  type EarningsQuery,
} from '@/services/reportsService';
import { answer, api, cursorPaging, type Cursor } from './base';

export const {
  useEarningsQuery,
  usePlatformReportQuery,
  usePerformanceQuery,
  useOrderHistoryInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    earnings: build.query<Earnings, EarningsQuery>({
      queryFn: (query) => answer(fetchEarnings(query)),
    }),
    platformReport: build.query<PlatformReport, DateRange>({
      queryFn: (range) => answer(fetchPlatformReport(range)),
    }),
    performance: build.query<StorePerformance, Uuid>({
      queryFn: (storeId) => answer(fetchPerformance(storeId)),
    }),
    orderHistory: build.infiniteQuery<Page<Order>, OrderQuery, Cursor>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({ queryArg, pageParam }) =>
        answer(
          fetchOrderHistory({ ...queryArg, cursor: pageParam ?? undefined }),
        ),
    }),
  }),
});
