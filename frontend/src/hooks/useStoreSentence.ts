import type { Store } from '@food-delivery/domain';
import {
  storeSentence,
  storeState,
  type StoreState,
} from '@/locales/storeSentence';
import { useCurrentStore } from './useAccount';
import { useFromServerNow } from './useServerNow';
import { useLanguageChoice } from './useText';

/** The sentence of the store given, or else of the one chosen in the drawer. */
export function useStoreSentence(store?: Store): string | null {
  const current = useCurrentStore();
  const language = useLanguageChoice();
  const shown = store ?? current;
  return useFromServerNow((now) =>
    shown ? storeSentence(shown, now, language) : null,
  );
}

export function useStoreState(store: Store): StoreState {
  return useFromServerNow((now) => storeState(store, now));
}
