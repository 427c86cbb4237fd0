/** A failure that whoever runs the server can put right. It prints as one sentence, with no stack. */
export class OperatorError extends Error {}

/** Node's own errors fail `instanceof Error` across realms, so these read them by shape. */
export function errorCode(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' ? code : undefined;
}

export function errorMessage(error: unknown): string {
  const message = (error as { message?: unknown } | null)?.message;
  return typeof message === 'string' && message !== ''
    ? message
    : (errorCode(error) ?? 'unknown error');
}
