import type { Announcement, Page, Role } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { AuditService } from '../audit/audit.service';
import { PrismaService } from '../database/prisma.service';
import { Sweeper } from '../database/sweeper';
import { notFound } from '../errors/api-error';
import type { Prisma } from '../generated/prisma/client';
import { createOnce } from '../idempotency/create-once';
import { keyset, type PageQueryDto } from '../input/paging';
import { toAnnouncement } from './announcement-wire';
import type { CreateAnnouncementDto } from './dto/announcement.dto';

const SWEEP_MS = 1000;

export const READABLE_BY: Record<Role, Prisma.AnnouncementWhereInput> = {
  admin: {},
  vendor: { status: 'sent', audience: { in: ['vendors', 'all'] } },
  customer: { status: 'sent', audience: { in: ['customers', 'all'] } },
};

@Injectable()
export class AnnouncementsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly audit: AuditService,
    sweeper: Sweeper,
  ) {
    sweeper.every('announcements', SWEEP_MS, async () => {
      await prisma.$executeRaw`select send_due_announcements()`;
    });
  }

  async list(reader: Role, query: PageQueryDto): Promise<Page<Announcement>> {
    const page = keyset(query, 'send_at', 'instant', 'desc');
    const rows = await this.prisma.announcement.findMany({
      where: { AND: [READABLE_BY[reader], page.where] },
      orderBy: page.orderBy,
      take: page.take,
    });
    return page.of(rows, toAnnouncement);
  }

  async create(
    admin: Caller,
    dto: CreateAnnouncementDto,
    key?: string,
  ): Promise<Announcement> {
    const attempt = { key, scope: [admin.id, 'announcement'], body: dto };
    const id = await createOnce(this.prisma, attempt, async (tx, id) => {
      await tx.announcement.create({
        data: {
          ...dto,
          id,
          send_at: dto.send_at ?? undefined,
          author_id: admin.id,
        },
      });
      await this.audit.record(tx, admin, 'announcement.create', id, dto.title);
    });
    return toAnnouncement(
      await this.prisma.announcement.findUniqueOrThrow({ where: { id } }),
    );
  }

  /** The database refuses to delete one that has been sent. */
  async withdraw(admin: Caller, id: string): Promise<void> {
    await this.prisma.$transaction(async (tx) => {
      const row = await tx.announcement.findUnique({ where: { id } });
      const { count } = await tx.announcement.deleteMany({ where: { id } });
      if (!row || count === 0) throw notFound('announcement');
      await this.audit.record(
        tx,
        admin,
        'announcement.withdraw',
        id,
        row.title,
      );
    });
  }
}
