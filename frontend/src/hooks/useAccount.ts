import type { Profile, Store } from '@food-delivery/domain';
import { selectSyncFailure } from '@/store/connectionSlice';
import { refetchRequested } from '@/store/frames';
import { selectProfile } from '@/store/sessionSlice';
import {
  selectCurrentStore,
  selectStores,
  selectStoresLoaded,
} from '@/store/storesSlice';
import { useAppDispatch, useAppSelector } from './useAppState';

export function useProfile(): Profile | null {
  return useAppSelector(selectProfile);
}

export function useCurrentStore(): Store | undefined {
  return useAppSelector(selectCurrentStore);
}

export function useOwnStores(): Store[] {
  return useAppSelector(selectStores);
}

export function useStoresLoad() {
  const dispatch = useAppDispatch();
  return {
    loaded: useAppSelector(selectStoresLoaded),
    error: useAppSelector(selectSyncFailure),
    retry: () => dispatch(refetchRequested()),
  };
}
