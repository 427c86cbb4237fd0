import type { Order } from '@food-delivery/domain';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import type { OrderCommand } from '@/services/ordersService';
import { sendCommand } from '@/store/orderCommands';

export type SendCommand = (
  seen: Order,
  command: OrderCommand,
) => Promise<Order | null>;

/** Resolves to the changed order, or to null after saying that someone else changed it first. */
export function useOrderCommand(): SendCommand {
  const dispatch = useAppDispatch();
  const { orders: text } = useText();
  return async (seen, command) => {
    const { order, outrun } = await dispatch(sendCommand(seen, command));
    if (outrun) showToast(text.updated);
    return outrun ? null : order;
  };
}
