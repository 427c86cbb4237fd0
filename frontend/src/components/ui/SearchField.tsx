import { LIMITS } from '@food-delivery/domain';
import { useEffect, useRef, useState } from 'react';
import { Input } from './Input';

const PAUSE_MS = 300;

type SearchFieldProps = {
  label: string;
  /** Called with the trimmed words once typing pauses. */
  onSearch: (words: string) => void;
};

export function SearchField({ label, onSearch }: SearchFieldProps) {
  const [typed, setTyped] = useState<string>();
  const search = useRef(onSearch);

  useEffect(() => {
    search.current = onSearch;
  });

  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => search.current(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Input
      kind="search"
      icon="search"
      label={label}
      hideLabel
      placeholder={label}
      maxLength={LIMITS.search}
      value={typed ?? ''}
      onChangeText={setTyped}
      onClear={() => setTyped('')}
    />
  );
}
