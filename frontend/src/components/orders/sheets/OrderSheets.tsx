import type { Order } from '@food-delivery/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useBoardOrder } from '@/hooks/useOrder';
import { useText } from '@/hooks/useText';
import type { OrderCommand } from '@/services/ordersService';
import { useOrderCommand, type SendCommand } from '../useOrderCommand';
import { AcceptForm } from './AcceptForm';
import { AddTimeForm } from './AddTimeForm';
import { DeclineForm } from './DeclineForm';

type SheetKind = 'accept' | 'reject' | 'cancel' | 'addTime';
export type OpenSheet = (kind: SheetKind, order: Order) => void;
type SheetRequest = { kind: SheetKind; order: Order };

export type OrderFormProps = { order: Order; send: SendCommand };

export function useOrderSheets() {
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const open: OpenSheet = useCallback(
    (kind, order) => setRequest({ kind, order }),
    [],
  );
  // A reply that comes late must not close the sheet that was opened next.
  const close = useCallback(
    (ended: SheetRequest) =>
      setRequest((shown) => (shown === ended ? null : shown)),
    [],
  );
  return { request, open, close };
}

type OrderSheetsProps = {
  request: SheetRequest | null;
  onClose: (request: SheetRequest) => void;
};

/** Belongs to the screen rather than the card, which may leave its lane while the sheet is open. */
export function OrderSheets({ request, onClose }: OrderSheetsProps) {
  return (
    request && (
      <OrderSheet
        key={`${request.kind} ${request.order.id}`}
        request={request}
        onClose={onClose}
      />
    )
  );
}

/** Whether the order now stands as that command would have left it. */
function shows(order: Order, command: OrderCommand | null): boolean {
  if (!command || !('to' in command) || command.to !== order.status)
    return false;
  return command.to !== 'cancelled' || command.reason === order.cancel_reason;
}

type OrderSheetProps = OrderSheetsProps & { request: SheetRequest };

function OrderSheet({ request, onClose }: OrderSheetProps) {
  const { orders: text } = useText();
  const order = useBoardOrder(request.order.id) ?? request.order;
  const sendCommand = useOrderCommand();
  const sent = useRef<OrderCommand | null>(null);

  // The socket may tell of our own command before its reply does, or instead of it.
  useEffect(() => {
    if (order.status === request.order.status) return;
    if (!shows(order, sent.current)) showToast(text.updated);
    onClose(request);
  }, [order, request, onClose, text]);

  const send: SendCommand = async (seen, command) => {
    sent.current = command;
    const changed = await sendCommand(seen, command);
    onClose(request);
    return changed;
  };

  const form = { order, send };
  const { title, content } = {
    accept: { title: text.accept.title, content: <AcceptForm {...form} /> },
    addTime: { title: text.addTime.title, content: <AddTimeForm {...form} /> },
    reject: {
      title: text.decline.rejected.title,
      content: <DeclineForm {...form} to="rejected" />,
    },
    cancel: {
      title: text.decline.cancelled.title,
      content: <DeclineForm {...form} to="cancelled" />,
    },
  }[request.kind];

  return (
    <Sheet open title={title(order.number)} onClose={() => onClose(request)}>
      {content}
    </Sheet>
  );
}
