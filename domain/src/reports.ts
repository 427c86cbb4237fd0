import type { Island } from './islands';
import { LIMITS } from './limits';
import type { DateRange, IslandDate, Money, Uuid } from './wire';

export interface StoreMoney {
  gross: Money;
  commission: Money;
  refunds: Money;
  net: Money;
  /** Delivered orders. */
  order_count: number;
}

export interface DaySales {
  date: IslandDate;
  gross: Money;
  order_count: number;
}

export interface TopItem {
  item_id: Uuid;
  name: string;
  qty: number;
  gross: Money;
}

/** `GET /reports/earnings?store_id=&from=&to=` */
export interface Earnings extends StoreMoney {
  average_order_value: Money | null;
  /** Every day of the range, oldest first, those without sales included. */
  by_day: DaySales[];
  /** The ten with the highest sales. */
  top_items: TopItem[];
}

export interface TopVendor extends StoreMoney {
  store_id: Uuid;
  name: string;
  island: Island;
}

/** `GET /reports/platform?from=&to=` */
export interface PlatformReport {
  revenue: Money;
  commission: Money;
  delivery_fees: Money;
  refunds: Money;
  /** Delivered orders. */
  order_count: number;
  cancellations: number;
  rejections: number;
  new_customers: number;
  new_vendors: number;
  /** The ten stores with the highest sales. */
  top_vendors: TopVendor[];
}

/** `GET /reports/performance?store_id=`, over the last 30 days. A figure is null with no data. */
export interface StorePerformance {
  /** From 0 to 1. */
  acceptance_rate: number | null;
  average_prep_minutes: number | null;
}

export type ReportRangeProblem = 'backwards' | 'too_long';

/** Why a report can't cover a range, or null if it can. */
export function reportRangeProblem({
  from,
  to,
}: DateRange): ReportRangeProblem | null {
  if (to < from) return 'backwards';
  const anniversary = `${Number(from.slice(0, 4)) + LIMITS.reportYears}${from.slice(4)}`;
  return to > anniversary ? 'too_long' : null;
}
