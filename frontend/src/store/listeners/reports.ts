import { frame } from '../frames';
import type { Listen } from '../types';
import { refetchOpenQueries } from './queries';

/** Earnings that are on screen follow deliveries and refunds. */
export function listenForReports(listen: Listen): void {
  listen({
    predicate: (action) =>
      frame('dispute.updated').match(action) ||
      (frame('order.updated').match(action) &&
        action.payload.status === 'delivered'),
    effect: (_action, { dispatch }) =>
      dispatch(refetchOpenQueries((endpoint) => endpoint === 'earnings')),
  });
}
