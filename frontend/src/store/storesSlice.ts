import type { Store, Uuid } from '@food-delivery/domain';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { frame } from './frames';

export interface StoresState {
  /** All of a vendor's stores; for an admin, those heard of so far. */
  byId: Record<Uuid, Store>;
  loaded: boolean;
}

const initialState: StoresState = { byId: {}, loaded: false };

/** An equal version is taken: availability is worked out when a store is read, just before the sweep raises its version. */
function keepNewest(state: StoresState, store: Store): void {
  if (store.version >= (state.byId[store.id]?.version ?? 0)) {
    state.byId[store.id] = store;
  }
}

export const storesSlice = createSlice({
  name: 'stores',
  initialState,
  reducers: {
    storeReceived: (state, { payload }: PayloadAction<Store>) =>
      keepNewest(state, payload),
    storesLoaded(state, { payload }: PayloadAction<Store[]>) {
      payload.forEach((store) => keepNewest(state, store));
      state.loaded = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(frame('store.status'), (state, { payload }) =>
      keepNewest(state, payload),
    ),
  selectors: {
    /** Oldest first. */
    selectStores: createSelector([(state: StoresState) => state.byId], (byId) =>
      Object.values(byId).sort((a, b) =>
        a.created_at.localeCompare(b.created_at),
      ),
    ),
    selectStore: (state, id: Uuid): Store | undefined => state.byId[id],
    selectStoresLoaded: (state) => state.loaded,
  },
});

export const { storeReceived, storesLoaded } = storesSlice.actions;
export const { selectStores, selectStore, selectStoresLoaded } =
  storesSlice.selectors;

/** The store chosen in the drawer, or else the first that has a board. */
export function selectCurrentStore(state: {
  stores: StoresState;
  preferences: { currentStoreId: Uuid | null };
}): Store | undefined {
  const stores = selectStores(state);
  return (
    stores.find(({ id }) => id === state.preferences.currentStoreId) ??
    stores.find(({ status }) => status === 'approved') ??
    stores.find(({ status }) => status === 'suspended') ??
    stores[0]
  );
}
