import { frame } from '../frames';
import { refetchDisputes } from '../queries/disputes';
import type { Listen } from '../types';
import { refetchOpenQueries } from './queries';

export function listenForDisputes(listen: Listen): void {
  listen({
    actionCreator: frame('dispute.updated'),
    effect: (_action, store) => store.dispatch(refetchDisputes()),
  });
  // A message can start the order's chat, or add to the evidence.
  listen({
    actionCreator: frame('message.created'),
    effect: ({ payload }, store) => {
      if (payload.thread_kind === 'order')
        store.dispatch(refetchOpenQueries((name) => name === 'dispute'));
    },
  });
}
