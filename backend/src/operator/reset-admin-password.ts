import { parseEmail } from '@food-delivery/domain';
import { hashPassword, randomPassword } from '../auth/passwords';
import { setPassword } from '../auth/set-password';
import { PrismaService } from '../database/prisma.service';
import { OperatorError } from '../errors/operator-error';
import type { Installation } from './operation';

export async function resetAdminPassword(
  { database }: Installation,
  typedEmail: string,
): Promise<string> {
  const prisma = new PrismaService(database.pool);
  try {
    const wanted = parseEmail(typedEmail);
    const admins = await prisma.profile.findMany({
      where: { role: 'admin' },
      orderBy: { email: 'asc' },
    });
    const admin = admins.find(
      ({ email }) => wanted.ok && email === wanted.value,
    );
    if (!admin) {
      const known =
        admins.map(({ email }) => email).join(', ') ||
        'none until the server has started once';
      throw new OperatorError(
        `No admin has the address ${typedEmail} (admins: ${known}).`,
      );
    }
    const password = randomPassword();
    const passwordHash = await hashPassword(password);
    await prisma.$transaction((transaction) =>
      setPassword(transaction, admin.id, passwordHash),
    );
    return `${admin.email} is signed out everywhere.\nNew password: ${password}`;
  } finally {
    await prisma.$disconnect();
  }
}
