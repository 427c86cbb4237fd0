import { frame } from '../frames';
import { hoursApi } from '../queries/hours';
import type { Listen } from '../types';

/** Another admin's island pause reaches this device as the changes to that island's stores. */
export function listenForStores(listen: Listen): void {
  const { islandPauses } = hoursApi.endpoints;
  listen({
    actionCreator: frame('store.status'),
    effect: (action, app) => {
      const store = action.payload;
      const known = islandPauses.select()(app.getState()).data;
      if (!known || store.admin_pause_scope === 'store') return;
      const reason =
        known.find(({ island }) => island === store.island)?.reason ?? null;
      if (reason !== store.admin_pause_reason) {
        void app.dispatch(
          islandPauses.initiate(undefined, {
            forceRefetch: true,
            subscribe: false,
          }),
        );
      }
    },
  });
}
