import { randomUUID } from 'node:crypto';
import type { Uuid } from '@food-delivery/domain';
import type { PrismaService, Transaction } from '../database/prisma.service';
import { idempotencyHashes } from './idempotency';

interface Attempt {
  key: string | undefined;
  /** The caller and the route that own the key. */
  scope: string[];
  body: object;
}

/**
 * Runs `create` with a new id and returns that id. A repeat runs nothing and returns the first id.
 * The key is claimed in the record's own transaction, so a refusal or a crash leaves it free.
 */
export function createOnce(
  prisma: PrismaService,
  { key, scope, body }: Attempt,
  create: (tx: Transaction, id: Uuid) => Promise<unknown>,
): Promise<Uuid> {
  const id = randomUUID();
  const fields = Object.entries(body).sort(([a], [b]) => (a < b ? -1 : 1));
  const [keyHash, bodyHash] = idempotencyHashes(key, scope, fields);
  return prisma.$transaction(async (tx) => {
    const [{ earlier }] = await tx.$queryRaw<[{ earlier: Uuid | null }]>`
      select claim_idempotency_key(${keyHash}::bytea, ${bodyHash}::bytea, ${id}::uuid) as earlier`;
    if (earlier) return earlier;
    await create(tx, id);
    return id;
  });
}
