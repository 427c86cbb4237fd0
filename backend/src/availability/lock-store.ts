import type { Uuid } from '@food-delivery/domain';
import type { PoolClient } from 'pg';
import type { Caller } from '../access/caller';
import { scopeOwner } from '../access/scope';
import { notFound } from '../errors/api-error';

/** Checks access, and makes two devices that save hours at once take turns instead of mixing them. */
export async function lockStore(
  client: PoolClient,
  caller: Caller,
  id: Uuid,
): Promise<void> {
  const { rowCount } = await client.query(
    'select from stores where id = $1 and ($2::uuid is null or owner_id = $2) for no key update',
    [id, scopeOwner(caller)],
  );
  if (!rowCount) throw notFound('store');
}
