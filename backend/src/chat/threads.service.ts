import type { ChatThread, Page, UnreadTotal } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { storeScope } from '../access/scope';
import { AuditService } from '../audit/audit.service';
import { PrismaService } from '../database/prisma.service';
import { invalid, notFound } from '../errors/api-error';
import { keyset } from '../input/paging';
import { toThread } from './chat-wire';
import type {
  OpenCustomerThreadDto,
  OpenThreadDto,
  ThreadQueryDto,
} from './dto/thread.dto';
import { asCustomer, threadScope, type Participant } from './participant';

/** What makes a thread the only one of its kind. */
type ThreadKey =
  | { kind: 'order'; order_id: string }
  | { kind: 'support'; store_id: string }
  | { kind: 'support'; customer_id: string };

const UNREAD_COLUMN = {
  vendor: 'vendor_unread',
  admin: 'admin_unread',
} as const;

@Injectable()
export class ThreadsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly audit: AuditService,
  ) {}

  async list(
    who: Participant,
    query: ThreadQueryDto,
  ): Promise<Page<ChatThread>> {
    const { kind, order_id } = query;
    const page = keyset(query, 'last_message_at', 'instant', 'desc');
    const rows = await this.prisma.threadDetail.findMany({
      where: { AND: [{ kind, order_id }, threadScope(who), page.where] },
      orderBy: page.orderBy,
      take: page.take,
    });
    return page.of(rows, toThread);
  }

  async get(who: Participant, id: string): Promise<ChatThread> {
    const row = await this.prisma.threadDetail.findFirst({
      where: { id, ...threadScope(who) },
    });
    if (!row) throw notFound('conversation');
    return toThread(row);
  }

  async open(
    caller: Caller,
    { kind, order_id, store_id }: OpenThreadDto,
  ): Promise<ChatThread> {
    if (kind === 'order') {
      if (!order_id) throw invalid({ order_id: 'Name the order.' });
      if (
        !(await this.prisma.order.count({
          where: { id: order_id, store_id, store: storeScope(caller) },
        }))
      )
        throw notFound('order');
      return this.findOrCreate(caller, { kind, order_id });
    }
    if (!store_id) throw invalid({ store_id: 'Name the store.' });
    if (order_id) throw invalid({ order_id: 'A support thread has no order.' });
    if (
      !(await this.prisma.store.count({
        where: { id: store_id, ...storeScope(caller) },
      }))
    )
      throw notFound('store');
    return this.findOrCreate(caller, { kind, store_id });
  }

  async openForCustomer({
    customer_id,
    order_id,
  }: OpenCustomerThreadDto): Promise<ChatThread> {
    const customer = asCustomer(customer_id);
    if (order_id) {
      if (
        !(await this.prisma.order.count({
          where: { id: order_id, customer_id },
        }))
      )
        throw notFound('order');
      return this.findOrCreate(customer, { kind: 'order', order_id });
    }
    if (
      !(await this.prisma.profile.count({
        where: { id: customer_id, role: 'customer' },
      }))
    )
      throw notFound('customer');
    return this.findOrCreate(customer, { kind: 'support', customer_id });
  }

  /** Clears the caller's own side only. */
  async markRead(caller: Caller, id: string): Promise<ChatThread> {
    const thread = await this.get(caller, id);
    const column = UNREAD_COLUMN[caller.role];
    await this.prisma.$transaction(async (tx) => {
      const { count } = await tx.chatThread.updateMany({
        where: { id, [column]: { gt: 0 } },
        data: { [column]: 0 },
      });
      if (count > 0) await this.audit.record(tx, caller, 'thread.read', id);
    });
    return { ...thread, [column]: 0 };
  }

  async unreadTotal(caller: Caller): Promise<UnreadTotal> {
    const column = UNREAD_COLUMN[caller.role];
    const { _sum } = await this.prisma.threadDetail.aggregate({
      where: { [column]: { gt: 0 }, ...threadScope(caller) },
      _sum: { vendor_unread: true, admin_unread: true },
    });
    return { unread: _sum[column] ?? 0 };
  }

  private async findOrCreate(
    who: Participant,
    key: ThreadKey,
  ): Promise<ChatThread> {
    await this.prisma.$transaction(async (tx) => {
      const [created] = await tx.chatThread.createManyAndReturn({
        data: key,
        skipDuplicates: true,
      });
      if (created && who.role === 'admin')
        await this.audit.record(tx, who, 'thread.open', created.id, key.kind);
    });
    return toThread(
      await this.prisma.threadDetail.findFirstOrThrow({ where: key }),
    );
  }
}
