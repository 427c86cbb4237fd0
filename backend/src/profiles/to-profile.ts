import type { Profile } from '@food-delivery/domain';
import type { Profile as ProfileRow } from '../generated/prisma/client';

/** Names each field, so that a credential loaded beside the row can never reach a reply. */
export function toProfile(row: ProfileRow): Profile {
  return {
    id: row.id,
    role: row.role,
    full_name: row.full_name,
    email: row.email,
    phone: row.phone,
    push_token: row.push_token,
    notif_orders: row.notif_orders,
    notif_chat: row.notif_chat,
    created_at: row.created_at.toISOString(),
  };
}
