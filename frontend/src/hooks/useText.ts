import { dictionaries, type Dictionary, type Language } from '@/locales';
import { useAppSelector } from './useAppState';

export function useLanguageChoice(): Language {
  return useAppSelector((state) => state.preferences.language);
}

export function useText(): Dictionary {
  return dictionaries[useLanguageChoice()];
}
