import type { TemporaryPassword, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { TokenService } from '../access/token.service';
import { AuditService } from '../audit/audit.service';
import { AttemptsService } from '../auth/attempts.service';
import { hashPassword, randomPassword } from '../auth/passwords';
import { setPassword } from '../auth/set-password';
import { PrismaService } from '../database/prisma.service';
import { invalid, notFound } from '../errors/api-error';
import type { PasswordChangeDto } from './dto/password.dto';

@Injectable()
export class PasswordsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly attempts: AttemptsService,
    private readonly tokens: TokenService,
    private readonly audit: AuditService,
  ) {}

  /** A wrong password is 422 at `field`, since a 401 would make the app refresh and sign out. */
  async check(
    caller: Caller,
    address: string,
    typed: string,
    field = 'password',
  ): Promise<void> {
    const credential = await this.prisma.credential.findUnique({
      where: { profile_id: caller.id },
    });
    if (
      !(await this.attempts.checkPassword(
        caller.id,
        address,
        typed,
        credential?.password_hash,
      ))
    ) {
      throw invalid(
        { [field]: 'That password is not right.' },
        'wrong_password',
      );
    }
  }

  async change(
    caller: Caller,
    address: string,
    change: PasswordChangeDto,
  ): Promise<void> {
    await this.check(
      caller,
      address,
      change.current_password,
      'current_password',
    );
    await this.replace(
      caller,
      caller.id,
      change.new_password,
      'profile.password',
    );
  }

  async issueTemporary(
    caller: Caller,
    vendorId: Uuid,
  ): Promise<TemporaryPassword> {
    const vendor = await this.prisma.profile.findUnique({
      where: { id: vendorId, role: 'vendor' },
    });
    if (!vendor) throw notFound('vendor');
    const password = randomPassword();
    await this.replace(
      caller,
      vendorId,
      password,
      'vendor.temporary_password',
      vendor.email,
    );
    return { password };
  }

  private async replace(
    caller: Caller,
    profileId: Uuid,
    password: string,
    action: string,
    detail?: string,
  ): Promise<void> {
    const passwordHash = await hashPassword(password);
    const ended = await this.prisma.$transaction(async (transaction) => {
      await this.audit.record(transaction, caller, action, profileId, detail);
      return setPassword(transaction, profileId, passwordHash, caller.signInId);
    });
    for (const signInId of ended) this.tokens.forget(signInId);
  }
}
