import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiSecurity } from '@nestjs/swagger';
import type { Caller } from './caller';

export type Audience = 'public' | 'partner' | Caller['role'];

export const ACCESS = 'access';
export const PARTNER_KEY_HEADER = 'x-api-key';

/** Says who may call a route, or every route of a controller. A route without it is refused to all. */
export function Access(
  ...audiences: [Audience, ...Audience[]]
): ClassDecorator & MethodDecorator {
  const signedIn = audiences.includes('vendor') || audiences.includes('admin');
  return applyDecorators(
    SetMetadata(ACCESS, audiences),
    ...(signedIn ? [ApiBearerAuth()] : []),
    ...(audiences.includes('partner') ? [ApiSecurity('partner')] : []),
  );
}
