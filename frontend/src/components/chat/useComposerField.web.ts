import { useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { InputProps } from '@/components/ui/Input';

/** Grows the field with its text, and sends on Enter. Shift+Enter makes a new line. */
export function useComposerField(
  typed: string,
  send: () => unknown,
): Partial<InputProps> {
  const ref = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const field = ref.current as HTMLTextAreaElement | null;
    if (!field) return;
    field.style.height = '0';
    field.style.height = `${field.scrollHeight}px`;
  }, [typed]);

  return {
    ref,
    onKeyPress: (event) => {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
