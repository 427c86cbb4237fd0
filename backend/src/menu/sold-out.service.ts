import type {
  MenuItem,
  Page,
  SoldOutEnds,
  SoldOutSpan,
} from '@food-delivery/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { PrismaService } from '../database/prisma.service';
import { Sweeper } from '../database/sweeper';
import { Prisma } from '../generated/prisma/client';
import { readItem, readItems } from './item-documents';
import { MenuAccessService } from './menu-access.service';

const SWEEP_MS = 1000;

@Injectable()
export class SoldOutService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly access: MenuAccessService,
    private readonly sweeper: Sweeper,
  ) {}

  onModuleInit(): void {
    this.sweeper.every('sold-out returns', SWEEP_MS, async () => {
      await this.prisma.$executeRaw`select return_sold_out_items()`;
    });
  }

  async ends(caller: Caller, storeId: string): Promise<SoldOutEnds> {
    await this.access.storeToRead(caller, storeId);
    const end = async (span: SoldOutSpan): Promise<string | null> =>
      (await this.endOf(storeId, span))?.toISOString() ?? null;
    return {
      hour: await end('hour'),
      end_of_service: await end('end_of_service'),
      turned_on: null,
    };
  }

  async sellOutItem(
    caller: Caller,
    id: string,
    span: SoldOutSpan,
  ): Promise<MenuItem> {
    const { store_id } = await this.access.itemToEdit(caller, id);
    await this.prisma.menuItem.update({
      where: { id },
      data: {
        available: false,
        sold_out_until: await this.endOf(store_id, span),
        sold_out_with_category: false,
      },
    });
    return readItem(this.prisma, id);
  }

  async sellOutCategory(
    caller: Caller,
    id: string,
    span: SoldOutSpan,
  ): Promise<Page<MenuItem>> {
    const { store_id } = await this.access.categoryToEdit(caller, id);
    await this.prisma
      .$executeRaw`select sell_out_category(${id}::uuid, sold_out_end(${store_id}::uuid, ${span}))`;
    return this.itemsOf(id);
  }

  async restoreCategory(caller: Caller, id: string): Promise<Page<MenuItem>> {
    await this.access.categoryToEdit(caller, id);
    await this.prisma.$executeRaw`select restore_category(${id}::uuid)`;
    return this.itemsOf(id);
  }

  private async endOf(
    storeId: string,
    span: SoldOutSpan,
  ): Promise<Date | null> {
    const [{ instant }] = await this.prisma.$queryRaw<
      [{ instant: Date | null }]
    >`select sold_out_end(${storeId}::uuid, ${span}) as instant`;
    return instant;
  }

  private async itemsOf(categoryId: string): Promise<Page<MenuItem>> {
    const items = await readItems(
      this.prisma,
      Prisma.sql`category_id = ${categoryId}::uuid and not deleted`,
    );
    return { items, next_cursor: null };
  }
}
