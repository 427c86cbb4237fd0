import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useAppDispatch } from '@/hooks/useAppState';
import { useLanguageChoice, useText } from '@/hooks/useText';
import { languageChosen } from '@/store/preferencesSlice';

/** Each is named in itself, for someone who can't read the other. */
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

type LanguageChipsProps = { onDark?: boolean };

export function LanguageChips({ onDark }: LanguageChipsProps) {
  const chosen = useLanguageChoice();
  const dispatch = useAppDispatch();
  return (
    <ChoiceChips
      label={useText().common.language}
      onDark={onDark}
      options={LANGUAGES.map((option) => ({
        ...option,
        icon: option.value === chosen ? 'check' : undefined,
      }))}
      value={chosen}
      onChange={(language) => dispatch(languageChosen(language))}
    />
  );
}
