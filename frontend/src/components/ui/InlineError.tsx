import { useFailureText } from '@/hooks/useFailureText';
import { useText } from '@/hooks/useText';
import { Banner } from './Banner';

type InlineErrorProps = {
  /** A sentence, or whatever a request threw. Nothing shows without one. */
  error: unknown;
  onRetry?: () => unknown;
};

export function InlineError({ error, onRetry }: InlineErrorProps) {
  const { common } = useText();
  const describe = useFailureText();
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={describe(error)}
      action={onRetry && { label: common.retry, onPress: onRetry }}
    />
  );
}
