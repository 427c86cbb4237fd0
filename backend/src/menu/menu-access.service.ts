import type { MenuCategory } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { storeScope } from '../access/scope';
import { PrismaService } from '../database/prisma.service';
import { forbidden, notFound } from '../errors/api-error';
import type { MenuItem, Store } from '../generated/prisma/client';

const WITH_STATUS = { store: { select: { status: true } } } as const;

function refuseIfSuspended(caller: Caller, store: Pick<Store, 'status'>): void {
  if (caller.role === 'vendor' && store.status === 'suspended') {
    throw forbidden(
      'A suspended store can’t change its menu.',
      'store_suspended',
    );
  }
}

/** Finds what a caller is about to read or change, or refuses. */
@Injectable()
export class MenuAccessService {
  constructor(private readonly prisma: PrismaService) {}

  async storeToRead(
    caller: Caller,
    id: string,
  ): Promise<Pick<Store, 'status'>> {
    const store = await this.prisma.store.findFirst({
      where: { id, ...storeScope(caller) },
      select: { status: true },
    });
    if (!store) throw notFound('store');
    return store;
  }

  async storeToEdit(caller: Caller, id: string): Promise<void> {
    refuseIfSuspended(caller, await this.storeToRead(caller, id));
  }

  async categoryToEdit(caller: Caller, id: string): Promise<MenuCategory> {
    const found = await this.prisma.menuCategory.findFirst({
      where: { id, store: storeScope(caller) },
      include: WITH_STATUS,
    });
    if (!found) throw notFound('category');
    const { store, ...category } = found;
    refuseIfSuspended(caller, store);
    return category;
  }

  async itemToEdit(caller: Caller, id: string): Promise<MenuItem> {
    const item = await this.prisma.menuItem.findFirst({
      where: { id, deleted: false, store: storeScope(caller) },
      include: WITH_STATUS,
    });
    if (!item) throw notFound('item');
    refuseIfSuspended(caller, item.store);
    return item;
  }
}
