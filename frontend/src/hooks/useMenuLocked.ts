import type { Store } from '@food-delivery/domain';
import { useOffline } from './useOffline';

/** A menu can't be changed offline, or while its store is suspended. */
export function useMenuLocked(store: Store): boolean {
  return useOffline() || store.status === 'suspended';
}
