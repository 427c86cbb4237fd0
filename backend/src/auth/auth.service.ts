import type { SignInReply } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service';
import { ApiError, unauthorized } from '../errors/api-error';
import { isDuplicate } from '../errors/sql-failure';
import type { Credential, Profile } from '../generated/prisma/client';
import { toProfile } from '../profiles/to-profile';
import { AttemptsService } from './attempts.service';
import type { SignInDto } from './dto/sign-in.dto';
import { hashPassword } from './passwords';
import { SignInsService } from './sign-ins.service';

type Account = Profile & { credential: Credential | null };

export interface Device {
  address: string;
  userAgent?: string;
}

function wrongPassword(): ApiError {
  return unauthorized(
    'That password is not right for this e-mail address.',
    'wrong_password',
  );
}

@Injectable()
export class AuthService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly attempts: AttemptsService,
    private readonly signIns: SignInsService,
  ) {}

  async signIn(request: SignInDto, device: Device): Promise<SignInReply> {
    await this.attempts.countSignIn(device.address);
    const known = await this.findAccount(request.email);
    if (!known && request.existing_only) {
      throw new ApiError(
        404,
        'no_account',
        'There is no account with that e-mail address.',
      );
    }
    const created = known ? null : await this.createVendor(request);
    if (created) return this.admit(created, device);

    const account = known ?? (await this.findAccount(request.email));
    const right =
      account &&
      (await this.attempts.checkPassword(
        account.id,
        device.address,
        request.password,
        account.credential?.password_hash,
      ));
    if (!right) throw wrongPassword();
    return this.admit(account, device);
  }

  private findAccount(email: string): Promise<Account | null> {
    return this.prisma.profile.findFirst({
      where: { email, role: { not: 'customer' } },
      include: { credential: true },
    });
  }

  /** Null if the same address was taken at the same moment, as by a double tap. */
  private async createVendor({
    email,
    password,
  }: SignInDto): Promise<Account | null> {
    const password_hash = await hashPassword(password);
    try {
      return await this.prisma.profile.create({
        data: {
          role: 'vendor',
          email,
          credential: { create: { password_hash } },
        },
        include: { credential: true },
      });
    } catch (error) {
      if (isDuplicate(error)) return null;
      throw error;
    }
  }

  /** Holds the password's row, so that a sign-in cannot slip past a change that is meant to end it. */
  private admit(account: Account, device: Device): Promise<SignInReply> {
    const { id, role, credential } = account;
    return this.prisma.$transaction(async (transaction) => {
      const unchanged = await transaction.$queryRaw<unknown[]>`
        select 1 from credentials
        where profile_id = ${id}::uuid and password_hash = ${credential?.password_hash} for share`;
      if (unchanged.length === 0 || role === 'customer') throw wrongPassword();
      const tokens = await this.signIns.begin(
        { id, role },
        device.userAgent,
        transaction,
      );
      return { ...tokens, profile: toProfile(account) };
    });
  }
}
