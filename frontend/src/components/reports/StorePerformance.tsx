import type { Uuid } from '@food-delivery/domain';
import { Card } from '@/components/ui/Card';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { useText } from '@/hooks/useText';
import { usePerformanceQuery } from '@/store/queries/reports';
import { NO_FIGURE } from './figures';
import { Report } from './Report';

type StorePerformanceProps = { storeId: Uuid };

export function StorePerformance({ storeId }: StorePerformanceProps) {
  const text = useText().reports.performance;
  const query = usePerformanceQuery(storeId);
  return (
    <Card title={text.title}>
      <Report query={query}>
        {({ acceptance_rate: rate, average_prep_minutes: minutes }) => (
          <StatGrid>
            <StatTile
              label={text.acceptance}
              value={
                rate === null ? NO_FIGURE : `${Math.round(rate * 1000) / 10}%`
              }
            />
            <StatTile
              label={text.prep}
              value={minutes === null ? NO_FIGURE : text.minutes(minutes)}
            />
          </StatGrid>
        )}
      </Report>
    </Card>
  );
}
