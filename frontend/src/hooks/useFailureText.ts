import { toFailure } from '@/services/failure';
import { useText } from './useText';

/** Words whatever a request threw. A refusal is given in the server's own sentences. */
export function useFailureText(): (error: unknown) => string {
  const { failure } = useText().common;
  return (error) => {
    if (typeof error === 'string') return error;
    const { kind, message, fields } = toFailure(error);
    if (kind !== 'refused') return failure[kind];
    return Object.values(fields ?? {}).join(' ') || message;
  };
}
