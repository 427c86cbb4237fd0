import type { Order } from '@food-delivery/domain';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppSelector } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { selectStore } from '@/store/storesSlice';
import { space } from '@/styles/tokens';
import type { OpenSheet } from './sheets/OrderSheets';
import { useOrderCommand } from './useOrderCommand';

export function hasActions({ status }: Order): boolean {
  return status === 'placed' || status === 'accepted';
}

type OrderActionsProps = {
  order: Order;
  openSheet: OpenSheet;
  large?: boolean;
};

/** The vendor's next step with an order, and the way out of it. */
export function OrderActions({ order, openSheet, large }: OrderActionsProps) {
  const { actions } = useText().orders;
  const offline = useOffline();
  const suspended = useAppSelector(
    (state) => selectStore(state, order.store_id)?.status === 'suspended',
  );
  const send = useOrderCommand();
  const ready = useAction(() => send(order, { to: 'ready' }));
  const placed = order.status === 'placed';

  return (
    <Column gap="sm">
      {placed && suspended && <Text variant="small">{actions.suspended}</Text>}
      <InlineError error={ready.error} onRetry={ready.retry} />
      <Row wrap>
        <Button
          variant="secondary"
          large={large}
          disabled={offline || ready.busy}
          style={styles.other}
          label={placed ? actions.reject : actions.addTime}
          onPress={() => openSheet(placed ? 'reject' : 'addTime', order)}
        />
        <Button
          large={large}
          style={styles.main}
          label={placed ? actions.accept : actions.ready}
          disabled={offline || (placed && suspended)}
          busy={ready.busy}
          onPress={placed ? () => openSheet('accept', order) : ready.run}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  other: { flexGrow: 1, paddingHorizontal: space.md },
  main: { flexGrow: 4, paddingHorizontal: space.md },
});
