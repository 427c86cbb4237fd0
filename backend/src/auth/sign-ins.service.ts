import type { Tokens, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import type { Caller } from '../access/caller';
import { randomSecret } from '../access/secrets';
import { TokenService } from '../access/token.service';
import { PrismaService, type Transaction } from '../database/prisma.service';
import { unauthorized } from '../errors/api-error';

const USER_AGENT_LENGTH = 300;

function digest(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

/** A sign-in is one device's standing with the server. It lasts until it is ended. */
@Injectable()
export class SignInsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly tokens: TokenService,
  ) {}

  async begin(
    account: Omit<Caller, 'signInId'>,
    userAgent = '',
    client: Transaction = this.prisma,
  ): Promise<Tokens> {
    const refreshToken = randomSecret();
    const signIn = await client.signIn.create({
      data: {
        profile_id: account.id,
        refresh_hash: digest(refreshToken),
        user_agent: userAgent.slice(0, USER_AGENT_LENGTH),
      },
    });
    return {
      token: this.tokens.issue({ ...account, signInId: signIn.id }),
      refreshToken,
    };
  }

  /** The refresh token stays the same, so a reply lost on poor Wi-Fi never signs a kitchen out. */
  async refresh(refreshToken: string): Promise<Tokens> {
    const signIn = await this.prisma.signIn.findUnique({
      where: { refresh_hash: digest(refreshToken) },
      include: { profile: true },
    });
    if (!signIn || signIn.profile.role === 'customer')
      throw unauthorized('This device has been signed out.');
    const { id, role } = signIn.profile;
    return {
      token: this.tokens.issue({ id, role, signInId: signIn.id }),
      refreshToken,
    };
  }

  async end(refreshToken: string): Promise<void> {
    const ended = await this.prisma.$queryRaw<{ id: Uuid }[]>`
      delete from sign_ins where refresh_hash = ${digest(refreshToken)} returning id`;
    for (const { id } of ended) this.tokens.forget(id);
  }
}
