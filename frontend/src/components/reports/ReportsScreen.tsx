import { formatMoney } from '@food-delivery/domain';
import { Card } from '@/components/ui/Card';
import { DateRangeInput } from '@/components/ui/DateRangeInput';
import { Fact } from '@/components/ui/Fact';
import { Screen } from '@/components/ui/Screen';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { useDateRange } from '@/hooks/useDateRange';
import { useText } from '@/hooks/useText';
import { usePlatformReportQuery } from '@/store/queries/reports';
import { formatCount } from './figures';
import { Headline } from './Headline';
import { Report } from './Report';
import { TopVendors } from './TopVendors';

const AMOUNTS = ['commission', 'delivery_fees', 'refunds'] as const;
const COUNTS = [
  'order_count',
  'cancellations',
  'rejections',
  'new_customers',
  'new_vendors',
] as const;

export function ReportsScreen() {
  const text = useText().reports.platform;
  const [choice, setChoice, range] = useDateRange('month');
  const query = usePlatformReportQuery(range);

  return (
    <Screen title={text.title}>
      <DateRangeInput value={choice} onChange={setChoice} />
      <Report query={query}>
        {(report) => (
          <>
            <Card>
              <Headline label={text.revenue} amount={report.revenue} />
              {AMOUNTS.map((figure) => (
                <Fact
                  key={figure}
                  label={text[figure]}
                  value={formatMoney(report[figure])}
                />
              ))}
              <StatGrid>
                {COUNTS.map((figure) => (
                  <StatTile
                    key={figure}
                    label={text[figure]}
                    value={formatCount(report[figure])}
                  />
                ))}
              </StatGrid>
            </Card>
            <TopVendors vendors={report.top_vendors} />
          </>
        )}
      </Report>
    </Screen>
  );
}
