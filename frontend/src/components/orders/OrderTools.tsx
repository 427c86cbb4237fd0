import { formatPhone, mayMove, type Order } from '@food-delivery/domain';
import { Linking } from 'react-native';
import { ChatWithCustomerButton } from '@/components/chat/ChatWithCustomerButton';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useOffline';
import { useLanguageChoice, useText } from '@/hooks/useText';
import { printPage } from '@/services/printer';
import { useVendorQuery } from '@/store/queries/accounts';
import { kitchenTicket } from './kitchenTicket';
import type { OpenSheet } from './sheets/OrderSheets';

type OrderToolsProps = {
  order: Order;
  role: 'vendor' | 'admin';
  openSheet: OpenSheet;
};

/** What can be done with an order besides its next step. */
export function OrderTools({ order, role, openSheet }: OrderToolsProps) {
  const { actions } = useText().orders;
  const offline = useOffline();
  return (
    <Column>
      {role === 'admin' ? (
        <CallStore order={order} />
      ) : (
        <>
          <PrintTicket order={order} />
          <ChatWithCustomerButton order={order} />
        </>
      )}
      {mayMove(role, order.status, 'cancelled') && (
        <Button
          variant="danger"
          icon="circle-x"
          label={actions.cancel}
          disabled={offline}
          onPress={() => openSheet('cancel', order)}
        />
      )}
    </Column>
  );
}

type ToolProps = { order: Order };

function PrintTicket({ order }: ToolProps) {
  const { actions, detail } = useText().orders;
  const language = useLanguageChoice();
  const print = useAction(() => printPage(kitchenTicket(order, language)));
  return (
    <>
      <Button
        variant="secondary"
        icon="printer"
        label={actions.print}
        busy={print.busy}
        onPress={print.run}
      />
      <InlineError
        error={print.error && detail.printFailed}
        onRetry={print.retry}
      />
    </>
  );
}

function CallStore({ order }: ToolProps) {
  const { actions } = useText().orders;
  const { currentData: store, error, refetch } = useVendorQuery(order.store_id);
  const call = useAction(() => Linking.openURL(`tel:${store?.phone}`));
  return (
    <>
      <Button
        variant="secondary"
        icon="phone"
        label={
          store ? `${actions.call} · ${formatPhone(store.phone)}` : actions.call
        }
        disabled={!store}
        onPress={call.run}
      />
      <InlineError
        error={store ? call.error : error}
        onRetry={store ? call.retry : refetch}
      />
    </>
  );
}
