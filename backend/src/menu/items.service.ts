import {
  MENU_LIMITS,
  type MenuItem,
  type MenuItemChanges,
  type NewMenuItem,
  type Page,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { scopeOwner } from '../access/scope';
import { AuditService } from '../audit/audit.service';
import { PrismaService } from '../database/prisma.service';
import { conflict, invalid, notFound } from '../errors/api-error';
import { Prisma } from '../generated/prisma/client';
import { createOnce } from '../idempotency/create-once';
import { readCursor, toPage } from '../input/paging';
import { UploadsService } from '../uploads/uploads.service';
import type { MenuQueryDto } from './dto/menu-query.dto';
import { readItem, readItems } from './item-documents';
import { MenuAccessService } from './menu-access.service';

function refuseOthersFields(caller: Caller, changes: MenuItemChanges): void {
  const admin = caller.role === 'admin';
  const message = admin
    ? 'Only the store’s owner can change this.'
    : 'Only an admin can change this.';
  const refused = Object.entries(changes).filter(
    ([field, value]) =>
      value !== undefined && (field === 'hidden_by_admin') !== admin,
  );
  if (refused.length > 0)
    throw invalid(
      Object.fromEntries(refused.map(([field]) => [field, message])),
    );
}

@Injectable()
export class ItemsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly access: MenuAccessService,
    private readonly uploads: UploadsService,
    private readonly audit: AuditService,
  ) {}

  async list(caller: Caller, query: MenuQueryDto): Promise<Page<MenuItem>> {
    const conditions = [Prisma.sql`not deleted`];
    const owner = scopeOwner(caller);
    if (query.store_id) {
      await this.access.storeToRead(caller, query.store_id);
      conditions.push(Prisma.sql`store_id = ${query.store_id}::uuid`);
    } else if (owner) {
      conditions.push(
        Prisma.sql`store_id in (select id from stores where owner_id = ${owner}::uuid)`,
      );
    }
    const after = readCursor(query.cursor, ['text', 'uuid']);
    if (after)
      conditions.push(
        Prisma.sql`(lower(name), id) > (lower(${after[0]}), ${after[1]}::uuid)`,
      );

    const items = await readItems(
      this.prisma,
      Prisma.join(conditions, ' and '),
      query.limit + 1,
    );
    return toPage(
      items,
      query.limit,
      (item) => [item.name, item.id],
      (item) => item,
    );
  }

  async add(
    caller: Caller,
    item: NewMenuItem,
    key?: string,
  ): Promise<MenuItem> {
    const { store_id, photo_url } = item;
    await this.access.storeToEdit(caller, store_id);
    await this.uploads.assertOwn(caller.id, 'menu_item', { photo_url });
    const attempt = { key, scope: [caller.id, 'item'], body: item };
    const id = await createOnce(this.prisma, attempt, async (tx, id) => {
      const count = await tx.menuItem.count({
        where: { store_id, deleted: false },
      });
      if (count >= MENU_LIMITS.items) {
        throw conflict(
          'menu_full',
          `A menu holds at most ${MENU_LIMITS.items} items.`,
        );
      }
      await tx.menuItem.create({ data: { ...item, id } });
    });
    const added = await readItem(this.prisma, id);
    // A late repeat must not report as added what has since been deleted.
    if (added.deleted) throw notFound('item');
    return added;
  }

  async change(
    caller: Caller,
    id: string,
    changes: MenuItemChanges,
  ): Promise<MenuItem> {
    const item = await this.access.itemToEdit(caller, id);
    refuseOthersFields(caller, changes);
    const { photo_url, available, hidden_by_admin } = changes;
    if (photo_url !== item.photo_url)
      await this.uploads.assertOwn(caller.id, 'menu_item', { photo_url });
    // The plain switch replaces any timed sold-out.
    const untimed =
      available === undefined
        ? {}
        : { sold_out_until: null, sold_out_with_category: false };

    return this.prisma.$transaction(async (tx) => {
      await tx.menuItem.update({
        where: { id },
        data: { ...changes, ...untimed },
      });
      if (hidden_by_admin !== undefined) {
        await this.audit.record(
          tx,
          caller,
          hidden_by_admin ? 'item.hide' : 'item.unhide',
          id,
          item.name,
        );
      }
      return readItem(tx, id);
    });
  }

  async remove(caller: Caller, id: string): Promise<MenuItem> {
    await this.access.itemToEdit(caller, id);
    await this.prisma.menuItem.update({
      where: { id },
      data: { deleted: true },
    });
    return readItem(this.prisma, id);
  }
}
