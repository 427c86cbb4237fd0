import { formatMoney, type Earnings } from '@food-delivery/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateRangeInput } from '@/components/ui/DateRangeInput';
import { Fact } from '@/components/ui/Fact';
import { Screen } from '@/components/ui/Screen';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useCurrentStore } from '@/hooks/useAccount';
import { useDateRange } from '@/hooks/useDateRange';
import { useText } from '@/hooks/useText';
import { useEarningsQuery } from '@/store/queries/reports';
import { formatCount, NO_FIGURE } from './figures';
import { Headline } from './Headline';
import { RankedRow } from './RankedRow';
import { Report } from './Report';
import { SalesCard } from './SalesCard';

export function EarningsScreen() {
  const text = useText().reports;
  const store = useCurrentStore();
  const [choice, setChoice, range] = useDateRange('today');
  const query = useEarningsQuery(
    store ? { store_id: store.id, ...range } : skipToken,
    { refetchOnMountOrArgChange: true },
  );

  return (
    <Screen title={text.earnings.title}>
      <DateRangeInput value={choice} onChange={setChoice} />
      <Report query={query}>
        {(earnings) => <Figures earnings={earnings} />}
      </Report>
      <Button
        variant="secondary"
        icon="receipt"
        label={text.history.title}
        onPress={() => router.push('/vendor/history')}
      />
    </Screen>
  );
}

type FiguresProps = { earnings: Earnings };

function Figures({ earnings }: FiguresProps) {
  const text = useText().reports.earnings;
  const average = earnings.average_order_value;
  return (
    <>
      <Card>
        <Headline label={text.net} amount={earnings.net} />
        {(['gross', 'commission', 'refunds'] as const).map((figure) => (
          <Fact
            key={figure}
            label={text[figure]}
            value={formatMoney(earnings[figure])}
          />
        ))}
        <StatGrid>
          <StatTile
            label={text.orders}
            value={formatCount(earnings.order_count)}
          />
          <StatTile
            label={text.average}
            value={average ? formatMoney(average) : NO_FIGURE}
          />
        </StatGrid>
        <Text variant="small">
          {earnings.order_count > 0 ? text.basis : text.noSales}
        </Text>
      </Card>
      {earnings.order_count > 0 && <SalesCard days={earnings.by_day} />}
      {earnings.top_items.length > 0 && (
        <Card title={text.topItems}>
          {earnings.top_items.map((item, index) => (
            <RankedRow
              key={item.item_id}
              rank={index + 1}
              name={item.name}
              detail={text.sold(item.qty)}
              amount={item.gross}
            />
          ))}
        </Card>
      )}
    </>
  );
}
