import type { Uuid } from '@food-delivery/domain';
import type { Caller } from './caller';

type Viewer = Pick<Caller, 'id' | 'role'>;

/**
 * The one scoping rule: a vendor sees what belongs to their own stores, and an admin everything.
 * Returns the owner to whom the viewer is limited, or null for no limit. In SQL:
 * `($1::uuid is null or stores.owner_id = $1)`.
 */
export function scopeOwner(viewer: Viewer): Uuid | null {
  return viewer.role === 'admin' ? null : viewer.id;
}

/** The rule as a Prisma filter on stores. */
export function storeScope(viewer: Viewer): { owner_id?: Uuid } {
  const owner = scopeOwner(viewer);
  return owner === null ? {} : { owner_id: owner };
}

/** The rule for a record in hand. One with no owner is for admins alone. */
export function canSee(viewer: Viewer, ownerId: Uuid | null): boolean {
  const owner = scopeOwner(viewer);
  return owner === null || owner === ownerId;
}
