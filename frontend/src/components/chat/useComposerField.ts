import type { InputProps } from '@/components/ui/Input';

/** A phone's field grows by itself, and its Return key makes a new line. */
export function useComposerField(
  _typed: string,
  _send: () => unknown,
): Partial<InputProps> {
  return {};
}
