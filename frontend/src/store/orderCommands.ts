import type { Order } from '@food-delivery/domain';
import { toFailure } from '@/services/failure';
import {
  fetchOrder,
  postCommand,
  type OrderCommand,
} from '@/services/ordersService';
import { ordersReceived } from './ordersSlice';
import type { AppThunk } from './types';

export interface CommandResult {
  order: Order;
  /** Someone else changed the order first, and the command had no effect. */
  outrun: boolean;
}

export function sendCommand(
  seen: Order,
  command: OrderCommand,
): AppThunk<Promise<CommandResult>> {
  return async (dispatch) => {
    let result: CommandResult;
    try {
      result = {
        order: await postCommand(seen, command),
        outrun: false,
      };
    } catch (thrown) {
      const { status, order } = toFailure(thrown);
      if (status !== 409) throw thrown;
      result = { order: order ?? (await fetchOrder(seen.id)), outrun: true };
    }
    dispatch(ordersReceived([result.order]));
    return result;
  };
}
