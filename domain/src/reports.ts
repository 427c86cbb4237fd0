/** `GET /reports/performance?store_id=`, over the last 30 days. A figure is null with no data. */
export interface StorePerformance {
  /** From 0 to 1. */
  acceptance_rate: number | null;
  average_prep_minutes: number | null;
}
