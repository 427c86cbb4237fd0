import type { Dispute, Role } from '@food-delivery/domain';
import type { DisputeDetail as DisputeRow } from '../generated/prisma/client';

export function toDispute(
  { owner_id, ...row }: DisputeRow,
  reader: Role,
): Dispute {
  return {
    ...row,
    order_total: row.order_total.toFixed(2),
    refundable: row.refundable.toFixed(2),
    refund_amount: row.refund_amount?.toFixed(2) ?? null,
    admin_notes: reader === 'admin' ? row.admin_notes : '',
    created_at: row.created_at.toISOString(),
    resolved_at: row.resolved_at?.toISOString() ?? null,
  };
}
