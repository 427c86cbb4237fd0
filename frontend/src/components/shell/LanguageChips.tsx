import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useAppDispatch } from '@/hooks/useAppState';
import { useLanguageChoice, useText } from '@/hooks/useText';
import { languageChosen } from '@/store/preferencesSlice';

/** Each is named in itself, for someone who can't read the other. */
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function LanguageChips() {
  const dispatch = useAppDispatch();
  return (
    <ChoiceChips
      label={useText().common.language}
      options={LANGUAGES}
      value={useLanguageChoice()}
      onChange={(language) => dispatch(languageChosen(language))}
    />
  );
}
