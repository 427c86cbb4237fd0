import {
  MENU_LIMITS,
  type CategoryOrder,
  type MenuCategory,
  type NewMenuCategory,
  type Page,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { storeScope } from '../access/scope';
import { PrismaService } from '../database/prisma.service';
import { conflict } from '../errors/api-error';
import { createOnce } from '../idempotency/create-once';
import { keyset } from '../input/paging';
import type { MenuQueryDto } from './dto/menu-query.dto';
import { MenuAccessService } from './menu-access.service';

@Injectable()
export class CategoriesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly access: MenuAccessService,
  ) {}

  async list(caller: Caller, query: MenuQueryDto): Promise<Page<MenuCategory>> {
    if (query.store_id) await this.access.storeToRead(caller, query.store_id);
    const page = keyset(query, 'sort', 'integer', 'asc');
    const rows = await this.prisma.menuCategory.findMany({
      where: {
        AND: [
          { store_id: query.store_id, store: storeScope(caller) },
          page.where,
        ],
      },
      orderBy: page.orderBy,
      take: page.take,
    });
    return page.of(rows, (row) => row);
  }

  async add(
    caller: Caller,
    { store_id, name }: NewMenuCategory,
    key?: string,
  ): Promise<MenuCategory> {
    await this.access.storeToEdit(caller, store_id);
    const attempt = {
      key,
      scope: [caller.id, 'category'],
      body: { store_id, name },
    };
    const id = await createOnce(this.prisma, attempt, async (tx, id) => {
      const { _count, _max } = await tx.menuCategory.aggregate({
        where: { store_id },
        _count: true,
        _max: { sort: true },
      });
      if (_count >= MENU_LIMITS.categories) {
        throw conflict(
          'menu_full',
          `A menu holds at most ${MENU_LIMITS.categories} categories.`,
        );
      }
      await tx.menuCategory.create({
        data: { id, store_id, name, sort: (_max.sort ?? -1) + 1 },
      });
    });
    return this.prisma.menuCategory.findUniqueOrThrow({ where: { id } });
  }

  async rename(
    caller: Caller,
    id: string,
    name: string,
  ): Promise<MenuCategory> {
    await this.access.categoryToEdit(caller, id);
    return this.prisma.menuCategory.update({ where: { id }, data: { name } });
  }

  async reorder(
    caller: Caller,
    { store_id, ids }: CategoryOrder,
  ): Promise<Page<MenuCategory>> {
    await this.access.storeToEdit(caller, store_id);
    return this.prisma.$transaction(async (tx) => {
      const placed = await tx.$executeRaw`
        update menu_categories set sort = array_position(${ids}::uuid[], id) - 1
        where store_id = ${store_id}::uuid and id = any(${ids}::uuid[])`;
      const items = await tx.menuCategory.findMany({
        where: { store_id },
        orderBy: { sort: 'asc' },
      });
      if (placed !== ids.length || placed !== items.length) {
        throw conflict(
          'categories_changed',
          'The order must name each of the store’s present categories once.',
        );
      }
      return { items, next_cursor: null };
    });
  }

  async remove(caller: Caller, id: string): Promise<MenuCategory> {
    await this.access.categoryToEdit(caller, id);
    return this.prisma.menuCategory.delete({ where: { id } });
  }
}
