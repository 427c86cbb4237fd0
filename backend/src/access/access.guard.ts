import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { forbidden, unauthorized } from '../errors/api-error';
import { ACCESS, PARTNER_KEY_HEADER, type Audience } from './access.decorator';
import type { CallerRequest } from './caller';
import { Secrets } from './secrets';
import { bearerToken, TokenService } from './token.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly secrets: Secrets,
    private readonly tokens: TokenService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // A socket is checked once, when it connects.
    if (context.getType() !== 'http') return true;
    const audiences = this.reflector.getAllAndOverride<Audience[] | undefined>(
      ACCESS,
      [context.getHandler(), context.getClass()],
    );
    if (!audiences) throw forbidden('This route is open to nobody.');
    if (audiences.includes('public')) return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    if (audiences.includes('partner')) {
      if (this.secrets.isPartnerKey(request.get(PARTNER_KEY_HEADER)))
        return true;
      if (audiences.length === 1)
        throw unauthorized('Send the partner key in the X-Api-Key header.');
    }
    request.caller = await this.tokens.verify(bearerToken(request));
    if (audiences.includes(request.caller.role)) return true;
    throw forbidden('Your account may not do that.');
  }
}
