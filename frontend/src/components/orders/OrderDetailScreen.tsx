import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { OrderDisputes } from '@/components/disputes/OrderDisputes';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { EmptyState, LoadState } from '@/components/ui/States';
import { useProfile } from '@/hooks/useAccount';
import { useOrder } from '@/hooks/useOrder';
import { useJustChanged } from '@/hooks/useSteadyList';
import { useText } from '@/hooks/useText';
import { useWide } from '@/hooks/useWide';
import { toFailure } from '@/services/failure';
import { hasActions, OrderActions } from './OrderActions';
import { OrderOverview } from './OrderOverview';
import { OrderTimeline } from './OrderTimeline';
import { OrderTools } from './OrderTools';
import { OrderSheets, useOrderSheets } from './sheets/OrderSheets';
import { TapGuard } from './TapGuard';

export function OrderDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { orders: text } = useText();
  const role = useProfile()?.role === 'admin' ? 'admin' : 'vendor';
  const wide = useWide();
  const { order, error, retry } = useOrder(id);
  const sheets = useOrderSheets();
  // Mark Ready takes Accept's place, and must not take a tap that was meant for it.
  const disturbed = useJustChanged(`${order?.status} ${sheets.request?.kind}`);
  const back = `/${role}/orders` as const;

  if (!order) {
    return (
      <Screen title={text.detail.title} back={back}>
        {error && toFailure(error).status === 404 ? (
          <EmptyState icon="search" title={text.detail.missing} />
        ) : (
          <LoadState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={text.title(order.number)}
      subtitle={`${text.status[order.status]} · ${order.store_name}`}
      back={back}
      footer={
        role === 'vendor' &&
        hasActions(order) && (
          <TapGuard on={disturbed}>
            <OrderActions
              key={order.id}
              large
              order={order}
              openSheet={sheets.open}
            />
          </TapGuard>
        )
      }
    >
      <Column style={wide && styles.sideBySide}>
        <Column style={wide && styles.main}>
          <OrderOverview order={order} flagged={role === 'admin'} />
        </Column>
        <Column style={wide && styles.aside}>
          <OrderTools order={order} role={role} openSheet={sheets.open} />
          <OrderDisputes order={order} />
          <OrderTimeline order={order} />
        </Column>
      </Column>
      <OrderSheets request={sheets.request} onClose={sheets.close} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 3 },
  aside: { flex: 2 },
});
