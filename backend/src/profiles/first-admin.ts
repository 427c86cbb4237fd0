import { Injectable, type OnModuleInit } from '@nestjs/common';
import { hashPassword, randomPassword } from '../auth/passwords';
import { PrismaService } from '../database/prisma.service';
import { OperatorError } from '../errors/operator-error';
import { isDuplicate } from '../errors/sql-failure';
import { Settings } from '../settings/settings';

/** Creates an admin at start while there is none. */
@Injectable()
export class FirstAdmin implements OnModuleInit {
  constructor(
    private readonly settings: Settings,
    private readonly prisma: PrismaService,
  ) {}

  async onModuleInit(): Promise<void> {
    if (await this.adminExists()) return;
    const { adminEmail: email, adminPassword } = this.settings;
    const password = adminPassword ?? randomPassword();
    const credential = {
      create: { password_hash: await hashPassword(password) },
    };
    try {
      await this.prisma.profile.create({
        data: { role: 'admin', full_name: 'Administrator', email, credential },
      });
    } catch (error) {
      if (!isDuplicate(error)) throw error;
      // Another process, starting at the same moment, got there first.
      if (await this.adminExists()) return;
      throw new OperatorError(
        `A vendor already has the address ${email}: set ADMIN_EMAIL to another.`,
      );
    }
    if (!adminPassword) {
      console.log(
        `The first admin was created. This password is shown only once.\n  E-mail:   ${email}\n  Password: ${password}`,
      );
    }
  }

  private async adminExists(): Promise<boolean> {
    return (
      (await this.prisma.profile.findFirst({ where: { role: 'admin' } })) !==
      null
    );
  }
}
