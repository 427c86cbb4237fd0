import type { Profile } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { AuditService } from '../audit/audit.service';
import { hashPassword } from '../auth/passwords';
import { PrismaService } from '../database/prisma.service';
import { conflict } from '../errors/api-error';
import { isDuplicate } from '../errors/sql-failure';
import { createOnce } from '../idempotency/create-once';
import { PARTNER } from '../idempotency/idempotency';
import type {
  NewAdminDto,
  NewCustomerDto,
  ProfileChangesDto,
} from './dto/profile.dto';
import { toProfile } from './to-profile';

function explainDuplicate(error: unknown): never {
  const message = 'Another account has that e-mail address.';
  throw isDuplicate(error)
    ? conflict('email_taken', message, { fields: { email: message } })
    : error;
}

@Injectable()
export class ProfilesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly audit: AuditService,
  ) {}

  async read({ id }: Caller): Promise<Profile> {
    return toProfile(
      await this.prisma.profile.findUniqueOrThrow({ where: { id } }),
    );
  }

  change(caller: Caller, changes: ProfileChangesDto): Promise<Profile> {
    return this.prisma
      .$transaction(async (transaction) => {
        const where = { id: caller.id };
        const before = await transaction.profile.findUniqueOrThrow({ where });
        const after = await transaction.profile.update({
          where,
          data: changes,
        });
        const changed = (
          Object.keys(changes) as (keyof ProfileChangesDto)[]
        ).filter((name) => before[name] !== after[name]);
        if (changed.length > 0) {
          await this.audit.record(
            transaction,
            caller,
            'profile.update',
            caller.id,
            changed.join(', '),
          );
        }
        return toProfile(after);
      })
      .catch(explainDuplicate);
  }

  async createAdmin(
    caller: Caller,
    { password, ...person }: NewAdminDto,
  ): Promise<Profile> {
    const password_hash = await hashPassword(password);
    return this.prisma
      .$transaction(async (transaction) => {
        const admin = await transaction.profile.create({
          data: {
            ...person,
            role: 'admin',
            credential: { create: { password_hash } },
          },
        });
        await this.audit.record(
          transaction,
          caller,
          'admin.create',
          admin.id,
          admin.email,
        );
        return toProfile(admin);
      })
      .catch(explainDuplicate);
  }

  async createCustomer(
    customer: NewCustomerDto,
    key?: string,
  ): Promise<Profile> {
    const attempt = { key, scope: [PARTNER, 'customer'], body: customer };
    const id = await createOnce(this.prisma, attempt, (tx, id) =>
      tx.profile.create({ data: { ...customer, id, role: 'customer' } }),
    );
    return toProfile(
      await this.prisma.profile.findUniqueOrThrow({ where: { id } }),
    );
  }
}
