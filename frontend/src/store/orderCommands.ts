import type { Order } from '@food-delivery/domain';
import { randomUUID } from 'expo-crypto';
import { toFailure } from '@/services/failure';
import {
  fetchOrder,
  postCommand,
  type OrderCommand,
} from '@/services/ordersService';
import { ordersReceived } from './ordersSlice';
import type { AppThunk } from './types';

/** The keys of commands whose effect is not known yet. */
const openKeys = new Map<string, string>();

export interface CommandResult {
  order: Order;
  /** Someone else changed the order first, and the command had no effect. */
  outrun: boolean;
}

/**
 * Asking for the same thing again, of the order as it was `seen`, reuses the idempotency key.
 * So a double tap, or a retry after a lost reply, has one effect.
 */
export function sendCommand(
  seen: Order,
  command: OrderCommand,
): AppThunk<Promise<CommandResult>> {
  return async (dispatch) => {
    const intent = JSON.stringify([seen.id, seen.prep_minutes, command]);
    const key = openKeys.get(intent) ?? randomUUID();
    openKeys.set(intent, key);

    let result: CommandResult;
    try {
      result = {
        order: await postCommand(seen.id, command, key),
        outrun: false,
      };
    } catch (thrown) {
      const { status, order } = toFailure(thrown);
      if (status !== 409) throw thrown;
      result = { order: order ?? (await fetchOrder(seen.id)), outrun: true };
    }
    openKeys.delete(intent);
    dispatch(ordersReceived([result.order]));
    return result;
  };
}
