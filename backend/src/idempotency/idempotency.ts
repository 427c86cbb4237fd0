import { hash } from 'node:crypto';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { Request } from 'express';
import { invalid } from '../errors/api-error';

const HEADER = 'Idempotency-Key';
const KEY_LIMIT = 255;

/** The customer and courier side is one caller, with no profile to own its keys. */
export const PARTNER = 'partner';

export const IdempotencyKey = createParamDecorator(
  (_: unknown, context: ExecutionContext): string | undefined => {
    const key = context.switchToHttp().getRequest<Request>().get(HEADER);
    if (key !== undefined && (key === '' || key.length > KEY_LIMIT)) {
      throw invalid({ [HEADER]: `Use 1 to ${KEY_LIMIT} characters.` });
    }
    return key;
  },
);

export const Idempotent = (): MethodDecorator =>
  ApiHeader({
    name: HEADER,
    required: false,
    description:
      'A repeat with the same key and body returns the record and has no second effect.',
  });

/**
 * The key and the body as `claim_idempotency_key` takes them. `scope` names the caller and the route that
 * own the key. `body` is the parsed values, so that spacing and the order of fields do not matter.
 */
export function idempotencyHashes(
  key: string | undefined,
  scope: string[],
  body: unknown[],
): [Buffer, Buffer] | [null, null] {
  if (key === undefined) return [null, null];
  const digest = (parts: unknown[]): Buffer =>
    hash('sha256', JSON.stringify(parts), 'buffer');
  return [digest([...scope, key]), digest(body)];
}
