import type { OrderStatus } from '@food-delivery/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateRangeInput } from '@/components/ui/DateRangeInput';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { pagesOf } from '@/hooks/pagesOf';
import { useCurrentStore } from '@/hooks/useAccount';
import { useDateRange } from '@/hooks/useDateRange';
import { useText } from '@/hooks/useText';
import { useOrderHistoryInfiniteQuery } from '@/store/queries/reports';
import { HistoryRow } from './HistoryRow';

/** Outcomes come first: the board already shows the rest. */
const STATUSES: OrderStatus[] = [
  'delivered',
  'cancelled',
  'rejected',
  'placed',
  'accepted',
  'ready',
  'picked_up',
];

export function OrderHistoryScreen() {
  const { orders, reports } = useText();
  const text = reports.history;
  const store = useCurrentStore();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const [byDate, setByDate] = useState(false);
  const [choice, setChoice, range] = useDateRange('week');
  const filters = {
    ...(search && { q: search }),
    ...(status && { status }),
    ...(byDate && range),
  };
  const history = useOrderHistoryInfiniteQuery(
    store ? { store_id: store.id, ...filters } : skipToken,
  );

  return (
    <Screen title={text.title} scroll={false}>
      <PagedList
        {...pagesOf(history)}
        keyOf={(order) => order.id}
        renderItem={(order) => <HistoryRow listed={order} />}
        empty={
          Object.keys(filters).length > 0
            ? {
                icon: 'search',
                title: text.noMatchTitle,
                message: text.noMatchBody,
              }
            : {
                icon: 'receipt',
                title: text.emptyTitle,
                message: text.emptyBody,
              }
        }
        header={
          <Column gap="sm">
            <SearchField label={text.search} onSearch={setSearch} />
            <ChoiceChips
              scroll
              label={text.status}
              value={status}
              onChange={setStatus}
              options={[
                { value: undefined, label: text.anyStatus },
                ...STATUSES.map((value) => ({
                  value,
                  label: orders.status[value],
                })),
              ]}
            />
            <ChoiceChips
              label={text.date}
              value={byDate}
              onChange={setByDate}
              options={[
                { value: false, label: text.anyDate },
                { value: true, label: text.byDate, icon: 'calendar' },
              ]}
            />
            {byDate && <DateRangeInput value={choice} onChange={setChoice} />}
          </Column>
        }
      />
    </Screen>
  );
}
