import type { Uuid } from '@food-delivery/domain';
import type { Transaction } from '../database/prisma.service';
import { wrongPasswordsKey } from './attempts.service';

/** Stores a password and ends the account's sign-ins, all but `keep`. Returns the ids of those ended. */
export async function setPassword(
  transaction: Transaction,
  profileId: Uuid,
  password_hash: string,
  keep: Uuid | null = null,
): Promise<Uuid[]> {
  await transaction.credential.upsert({
    where: { profile_id: profileId },
    create: { profile_id: profileId, password_hash },
    update: { password_hash },
  });
  // Whoever forgot the old password has often used up their tries at it.
  await transaction.attempt.deleteMany({
    where: { key: { startsWith: wrongPasswordsKey(profileId) } },
  });
  const ended = await transaction.$queryRaw<{ id: Uuid }[]>`
    delete from sign_ins where profile_id = ${profileId}::uuid and id is distinct from ${keep}::uuid returning id`;
  return ended.map(({ id }) => id);
}
