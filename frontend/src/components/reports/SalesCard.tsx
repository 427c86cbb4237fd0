import { formatMoney, fromCents, type DaySales } from '@food-delivery/domain';
import { lazy, Suspense, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { barSpanFor, toSalesBars, type SalesBar } from './salesBars';
import type { SalesChartProps } from './SalesChart';

function ChartMissing() {
  return <Text variant="small">{useText().reports.earnings.chartMissing}</Text>;
}

// The chart library is large, so the web app fetches it only here, which can fail offline.
const SalesChart = lazy<ComponentType<SalesChartProps>>(() =>
  import('./SalesChart').then(
    (chart) => ({ default: chart.SalesChart }),
    () => ({ default: ChartMissing }),
  ),
);

type SalesCardProps = { days: DaySales[] };

export function SalesCard({ days }: SalesCardProps) {
  const text = useText().reports;
  const time = useIslandTime();
  const bars = toSalesBars(days);
  const span = barSpanFor(days.length);
  const [chosenDate, setChosenDate] = useState<string>();
  const chosen =
    bars.find(({ from }) => from === chosenDate) ??
    bars.reduce((best, bar) => (bar.cents >= best.cents ? bar : best));
  const index = bars.indexOf(chosen);
  const choose = (to: number): void => setChosenDate(bars[to]?.from);
  const datesOf = ({ from, to }: SalesBar): string =>
    from === to ? time.date(to) : `${time.shortDate(from)} – ${time.date(to)}`;

  return (
    <Card title={text.earnings.salesBy[span]}>
      <Row gap="xs">
        <Column grow aria-live="polite" style={styles.reading}>
          <Text variant="small">{datesOf(chosen)}</Text>
          <Text variant="strong">
            {formatMoney(fromCents(chosen.cents))} ·{' '}
            {text.orderCount(chosen.orderCount)}
          </Text>
        </Column>
        {bars.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={text.earnings.earlier}
              disabled={index === 0}
              onPress={() => choose(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={text.earnings.later}
              disabled={index === bars.length - 1}
              onPress={() => choose(index + 1)}
            />
          </>
        )}
      </Row>
      <Suspense fallback={<LoadingState />}>
        <SalesChart
          label={text.earnings.salesBy[span]}
          bars={bars}
          chosen={index}
          onChoose={choose}
          labelOf={({ from }) =>
            span === 'month' ? time.shortMonth(from) : time.shortDate(from)
          }
        />
      </Suspense>
    </Card>
  );
}

const styles = StyleSheet.create({ reading: { gap: 0 } });
