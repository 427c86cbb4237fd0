type StorePerformanceProps = { storeId: string };

export function StorePerformance(_props: StorePerformanceProps) {
  return null;
}
