import type { AuditEntry, Page, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { ClientBase } from 'pg';
import type { Caller } from '../access/caller';
import { PrismaService, type Transaction } from '../database/prisma.service';
import { keyset } from '../input/paging';
import type { AuditQueryDto } from './dto/audit-query.dto';

const INSERT =
  'insert into audit_logs (admin_id, action, target_id, detail) values ($1::uuid, $2, $3::uuid, $4)';

@Injectable()
export class AuditService {
  constructor(private readonly prisma: PrismaService) {}

  /** Writes an admin's action in the transaction that makes the change. A vendor's is not logged. */
  async record(
    transaction: Transaction | ClientBase,
    caller: Caller,
    action: string,
    targetId: Uuid,
    detail = '',
  ): Promise<void> {
    if (caller.role !== 'admin') return;
    const values = [caller.id, action, targetId, detail];
    await ('$executeRawUnsafe' in transaction
      ? transaction.$executeRawUnsafe(INSERT, ...values)
      : transaction.query(INSERT, values));
  }

  async list(query: AuditQueryDto): Promise<Page<AuditEntry>> {
    const page = keyset(query, 'created_at', 'instant', 'desc');
    const rows = await this.prisma.auditLog.findMany({
      where: { target_id: query.target_id, ...page.where },
      orderBy: page.orderBy,
      take: page.take,
      include: { admin: { select: { full_name: true, email: true } } },
    });
    return page.of(rows, ({ admin, created_at, ...entry }) => ({
      ...entry,
      admin_name: admin.full_name || admin.email,
      created_at: created_at.toISOString(),
    }));
  }
}
