import { DatabaseError } from 'pg';
import { errorCode, errorMessage } from './operator-error';

/** What the database said, whether the statement went through pg or through Prisma. */
export interface SqlFailure {
  state: string;
  message: string;
  hint?: string;
  column?: string;
}

interface AdapterCause {
  kind?: string;
  originalCode?: string;
  originalMessage?: string;
  hint?: string;
  column?: string;
}

interface PrismaFailure {
  meta?: { driverAdapterError?: { cause?: AdapterCause } };
  /** A failed COMMIT arrives unwrapped. */
  cause?: AdapterCause;
}

function adapterCause(error: unknown): AdapterCause | undefined {
  const failure = error as PrismaFailure | null;
  return failure?.meta?.driverAdapterError?.cause ?? failure?.cause;
}

export function sqlFailure(error: unknown): SqlFailure | undefined {
  if (error instanceof DatabaseError) {
    const { code = '', message, hint, column } = error;
    return { state: code, message, hint, column };
  }
  const {
    originalCode,
    originalMessage = '',
    hint,
    column,
  } = adapterCause(error) ?? {};
  return originalCode
    ? { state: originalCode, message: originalMessage, hint, column }
    : undefined;
}

export function isDuplicate(error: unknown): boolean {
  return sqlFailure(error)?.state === '23505';
}

/** Connection failures, exhausted resources, shutdowns and I/O errors. */
const OUTAGE_STATES = /^(08|53|57|58|55000|3D000)/;
const OUTAGE_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|P1001|P1008|P1017|P2024|P2028)$/;
const OUTAGE_KINDS = /^(DatabaseNotReachable|ConnectionClosed|SocketTimeout)$/;
/** pg gives these failures no code. */
const OUTAGE_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|is not queryable|pool after calling end/;

export function isOutage(error: unknown): boolean {
  const failure = sqlFailure(error);
  if (failure) return OUTAGE_STATES.test(failure.state);
  return (
    OUTAGE_CODES.test(errorCode(error) ?? '') ||
    OUTAGE_KINDS.test(adapterCause(error)?.kind ?? '') ||
    OUTAGE_MESSAGES.test(errorMessage(error))
  );
}
