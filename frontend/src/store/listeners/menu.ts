import { frame } from '../frames';
import { menuApi } from '../queries/menu';
import type { Listen } from '../types';

/** A menu that this device holds follows every change, on screen or not, so that its offline copy is the last true one. */
export function listenForMenu(listen: Listen): void {
  const { menu } = menuApi.endpoints;
  listen({
    actionCreator: frame('menu.updated'),
    effect: async ({ payload: { store_id } }, store) => {
      // A call already under way may have been answered before this change.
      await store.dispatch(menuApi.util.getRunningQueryThunk('menu', store_id));
      if (menu.select(store_id)(store.getState()).isUninitialized) return;
      await store.dispatch(
        menu.initiate(store_id, { forceRefetch: true, subscribe: false }),
      );
    },
  });
}
