import type { ErrorBody } from '@food-delivery/domain';

/** A refusal in the API's one error shape. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: object = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.extra };
  }
}

export function unreadable(): ApiError {
  return new ApiError(400, 'bad_request', 'The request could not be read.');
}

export function unauthorized(message: string, code = 'unauthorized'): ApiError {
  return new ApiError(401, code, message);
}

export function forbidden(message: string, code = 'forbidden'): ApiError {
  return new ApiError(403, code, message);
}

/** Also the answer for someone else's record, so that a caller cannot learn that it exists. */
export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `That ${what} was not found.`);
}

export function conflict(
  code: string,
  message: string,
  extra?: object,
): ApiError {
  return new ApiError(409, code, message, extra);
}

export function invalid(
  fields: Record<string, string>,
  code = 'invalid',
): ApiError {
  const [only, ...others] = Object.entries(fields);
  const message =
    only && others.length === 0 ? only[1] : 'Some fields need correcting.';
  return new ApiError(422, code, message, { fields });
}
