import { LIMITS } from '@food-delivery/domain';
import { HttpException } from '@nestjs/common';
import { ApiError, conflict, notFound, unreadable } from './api-error';
import { errorCode } from './operator-error';
import { isOutage, sqlFailure, type SqlFailure } from './sql-failure';

/** A rule in SQL refuses with `FD` and the HTTP status, its code as the hint. */
const RULE_STATE = /^FD(4\d\d)$/;
const PRISMA_NO_SUCH_ROW = 'P2025';

function fromSql({
  state,
  message,
  hint,
  column,
}: SqlFailure): ApiError | undefined {
  const status = RULE_STATE.exec(state)?.[1];
  if (status) {
    const fields = column ? { [column]: message } : {};
    const extra = column || status === '422' ? { fields } : {};
    return new ApiError(Number(status), hint ?? 'refused', message, extra);
  }
  if (state === '23505') return conflict('duplicate', 'That already exists.');
  if (/^(40|23503|23001)/.test(state)) {
    return conflict(
      'conflict',
      'That was changed at the same moment. Try again.',
    );
  }
  if (/^(22|23514)/.test(state)) {
    return new ApiError(422, 'invalid', 'A value is out of bounds.', {
      fields: {},
    });
  }
  return undefined;
}

/** Refusals by Express, its body parser and Nest's router. Their messages may quote the request. */
function fromHttp(error: unknown): ApiError | undefined {
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : (error as { statusCode?: number } | null)?.statusCode;
  if (status === 404) return notFound('address');
  if (status === 413) {
    const most = LIMITS.jsonBodyBytes / 1024;
    return new ApiError(
      413,
      'too_large',
      `A request can be at most ${most} KB.`,
    );
  }
  return status && status >= 400 && status < 500 ? unreadable() : undefined;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) {
    return new ApiError(
      503,
      'unavailable',
      'The database is not available. Try again in a moment.',
    );
  }
  if (errorCode(error) === 'ENOSPC') {
    return new ApiError(
      503,
      'unavailable',
      'The server has no room to store that.',
    );
  }
  if (errorCode(error) === PRISMA_NO_SUCH_ROW) return notFound('record');
  const failure = sqlFailure(error);
  return (
    (failure ? fromSql(failure) : fromHttp(error)) ??
    new ApiError(500, 'server_error', 'Something went wrong on the server.')
  );
}
