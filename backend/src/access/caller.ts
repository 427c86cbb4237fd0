import type { Uuid } from '@food-delivery/domain';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

/** The signed-in person behind a request or a socket. */
export interface Caller {
  /** The profile's id. */
  id: Uuid;
  role: 'vendor' | 'admin';
  /** Names the device: each has a sign-in of its own. */
  signInId: Uuid;
}

export interface CallerRequest extends Request {
  caller?: Caller;
}

export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<CallerRequest>().caller,
);
