import type { Menu } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { PrismaService } from '../database/prisma.service';
import { notFound } from '../errors/api-error';
import { Prisma } from '../generated/prisma/client';
import { readItems } from './item-documents';
import { MenuAccessService } from './menu-access.service';

@Injectable()
export class MenuService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly access: MenuAccessService,
  ) {}

  async forStaff(caller: Caller, storeId: string): Promise<Menu> {
    await this.access.storeToRead(caller, storeId);
    return this.read(storeId);
  }

  async forCustomers(storeId: string): Promise<Menu> {
    if (!(await this.prisma.store.count({ where: { id: storeId } })))
      throw notFound('store');
    const menu = await this.read(storeId);
    const items = menu.items.filter((item) => !item.hidden_by_admin);
    const filled = new Set(items.map((item) => item.category_id));
    return {
      categories: menu.categories.filter(({ id }) => filled.has(id)),
      items,
    };
  }

  /** From one snapshot, so that every item's category is in the reply. */
  private read(store_id: string): Promise<Menu> {
    return this.prisma.$transaction(
      async (tx) => ({
        categories: await tx.menuCategory.findMany({
          where: { store_id },
          orderBy: [{ sort: 'asc' }, { id: 'asc' }],
        }),
        items: await readItems(
          tx,
          Prisma.sql`store_id = ${store_id}::uuid and not deleted`,
        ),
      }),
      { isolationLevel: 'RepeatableRead' },
    );
  }
}
