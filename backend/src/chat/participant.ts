import type { Caller } from '../access/caller';
import { scopeOwner } from '../access/scope';

/** Whoever reads or writes in a thread: a signed-in caller, or a customer through the partner API. */
export type Participant = Caller | { id: string; role: 'customer' };

export function asCustomer(id: string): Participant {
  return { id, role: 'customer' };
}

export function threadScope(who: Participant): {
  owner_id?: string;
  customer_id?: string;
} {
  return who.role === 'customer'
    ? { customer_id: who.id }
    : { owner_id: scopeOwner(who) ?? undefined };
}
