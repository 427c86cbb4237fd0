import type { Dispute, DisputeDetail, Page } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { storeScope } from '../access/scope';
import { AuditService } from '../audit/audit.service';
import { PrismaService, type Transaction } from '../database/prisma.service';
import { conflict, invalid, notFound } from '../errors/api-error';
import { createOnce } from '../idempotency/create-once';
import { PARTNER } from '../idempotency/idempotency';
import { keyset } from '../input/paging';
import { UploadsService } from '../uploads/uploads.service';
import { toDispute } from './dispute-wire';
import type {
  ChangeDisputeDto,
  DisputeQueryDto,
  OpenDisputeDto,
} from './dto/dispute.dto';

/** The newest of the order chat's photos. Any older ones are still in the chat. */
const CHAT_EVIDENCE_LIMIT = 50;

@Injectable()
export class DisputesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly uploads: UploadsService,
    private readonly audit: AuditService,
  ) {}

  async list(caller: Caller, query: DisputeQueryDto): Promise<Page<Dispute>> {
    const { status, order_id } = query;
    const page = keyset(query, 'created_at', 'instant', 'desc');
    const rows = await this.prisma.disputeDetail.findMany({
      where: { AND: [{ status, order_id }, storeScope(caller), page.where] },
      orderBy: page.orderBy,
      take: page.take,
    });
    return page.of(rows, (row) => toDispute(row, caller.role));
  }

  async get(caller: Caller, id: string): Promise<DisputeDetail> {
    const row = await this.prisma.disputeDetail.findFirst({
      where: { id, ...storeScope(caller) },
    });
    if (!row) throw notFound('dispute');
    const chatPhotos = row.thread_id
      ? await this.chatPhotos(row.thread_id)
      : [];
    return {
      ...toDispute(row, caller.role),
      evidence_urls: [...new Set([...row.photo_urls, ...chatPhotos])],
    };
  }

  async open(
    caller: Caller,
    dto: OpenDisputeDto,
    key?: string,
  ): Promise<DisputeDetail> {
    if (
      !(await this.prisma.order.count({
        where: { id: dto.order_id, store: storeScope(caller) },
      }))
    )
      throw notFound('order');
    await this.uploads.assertOwn(caller.id, 'evidence', {
      photo_urls: dto.photo_urls,
    });
    const attempt = { key, scope: [caller.id, 'dispute'], body: dto };
    const id = await createOnce(this.prisma, attempt, async (tx, id) => {
      await tx.dispute.create({ data: { ...dto, id, opened_by: caller.id } });
      await this.audit.record(tx, caller, 'dispute.open', id, dto.reason);
    });
    return this.get(caller, id);
  }

  async openForCustomer(dto: OpenDisputeDto, key?: string): Promise<Dispute> {
    const order = await this.prisma.order.findUnique({
      where: { id: dto.order_id },
      select: { customer_id: true },
    });
    if (!order) throw notFound('order');
    await this.uploads.assertOwn(order.customer_id, 'evidence', {
      photo_urls: dto.photo_urls,
    });
    const attempt = { key, scope: [PARTNER, 'dispute'], body: dto };
    const id = await createOnce(this.prisma, attempt, (tx, id) =>
      tx.dispute.create({ data: { ...dto, id, opened_by: order.customer_id } }),
    );
    return toDispute(
      await this.prisma.disputeDetail.findUniqueOrThrow({ where: { id } }),
      'customer',
    );
  }

  async change(
    admin: Caller,
    id: string,
    dto: ChangeDisputeDto,
  ): Promise<DisputeDetail> {
    assertCoherent(dto);
    if (!(await this.prisma.dispute.count({ where: { id } })))
      throw notFound('dispute');
    await this.prisma.$transaction(async (tx) => {
      if (dto.note) await this.addNote(tx, admin, id, dto.note);
      if (dto.status === 'resolved') await this.resolve(tx, admin, id, dto);
      if (dto.status === 'closed') await this.close(tx, admin, id);
    });
    return this.get(admin, id);
  }

  /** Appends in SQL, so that two admins' notes are both kept. */
  private async addNote(
    tx: Transaction,
    admin: Caller,
    id: string,
    note: string,
  ): Promise<void> {
    await tx.$executeRaw`
      update disputes set admin_notes = concat_ws(chr(10) || chr(10), nullif(admin_notes, ''), ${note}::text)
      where id = ${id}::uuid`;
    await this.audit.record(tx, admin, 'dispute.note', id, note);
  }

  private async resolve(
    tx: Transaction,
    admin: Caller,
    id: string,
    { outcome, refund_amount }: ChangeDisputeDto,
  ): Promise<void> {
    const [resolved] = await tx.dispute.updateManyAndReturn({
      where: { id, resolved_at: null },
      data: { status: 'resolved', outcome, refund_amount },
    });
    if (!resolved)
      throw conflict(
        'illegal_dispute_move',
        'This dispute has already been resolved.',
      );
    const detail =
      `${outcome} ${resolved.refund_amount?.toFixed(2) ?? ''}`.trim();
    await this.audit.record(tx, admin, 'dispute.resolve', id, detail);
  }

  private async close(
    tx: Transaction,
    admin: Caller,
    id: string,
  ): Promise<void> {
    await tx.dispute.update({ where: { id }, data: { status: 'closed' } });
    await this.audit.record(tx, admin, 'dispute.close', id);
  }

  private async chatPhotos(threadId: string): Promise<string[]> {
    const messages = await this.prisma.message.findMany({
      where: { thread_id: threadId, photo_url: { not: null } },
      orderBy: { created_at: 'desc' },
      take: CHAT_EVIDENCE_LIMIT,
      select: { photo_url: true },
    });
    return messages.flatMap(({ photo_url }) => photo_url ?? []).reverse();
  }
}

function assertCoherent({
  note,
  status,
  outcome,
  refund_amount,
}: ChangeDisputeDto): void {
  if (status === 'resolved') {
    if (!outcome) throw invalid({ outcome: 'Choose an outcome.' });
  } else if (outcome ?? refund_amount) {
    throw invalid({
      status: 'An outcome or a refund needs the status "resolved".',
    });
  } else if (!note && !status) {
    throw invalid({ note: 'Add a note, or change the status.' });
  }
}
