import type {
  Store,
  StoreChanges,
  StoreStatus,
  Uuid,
} from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { scopeOwner, storeScope } from '../access/scope';
import { AuditService } from '../audit/audit.service';
import { PrismaService } from '../database/prisma.service';
import { conflict, forbidden, invalid, notFound } from '../errors/api-error';
import { createOnce } from '../idempotency/create-once';
import { UploadsService } from '../uploads/uploads.service';
import type { NewStoreDto } from './dto/new-store.dto';
import type { StoreChangesDto } from './dto/store-changes.dto';
import type { StoreStatusDto } from './dto/store-status.dto';
import { StoreReader } from './store-reader';

type StorePhotos = Pick<StoreChanges, 'logo_url' | 'document_urls'>;

function statusAction(from: StoreStatus, to: StoreStatus): string {
  if (to === 'approved' && from === 'suspended') return 'store.reinstate';
  return {
    pending: 'store.resubmit',
    approved: 'store.approve',
    rejected: 'store.reject',
    suspended: 'store.suspend',
  }[to];
}

@Injectable()
export class StoresService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly reader: StoreReader,
    private readonly audit: AuditService,
    private readonly uploads: UploadsService,
  ) {}

  async create(
    caller: Caller,
    details: NewStoreDto,
    key?: string,
  ): Promise<Store> {
    await this.checkNewPhotos(caller, details, {});
    const attempt = { key, scope: [caller.id, 'store'], body: details };
    const id = await createOnce(this.prisma, attempt, (tx, id) =>
      tx.store.create({ data: { ...details, id, owner_id: caller.id } }),
    );
    return this.reader.one(caller.id, id);
  }

  async change(
    caller: Caller,
    id: Uuid,
    changes: StoreChangesDto,
  ): Promise<Store> {
    const held = await this.find(caller, id);
    if (changes.commission_rate !== undefined && caller.role !== 'admin') {
      throw invalid({
        commission_rate:
          'Only an administrator can change the commission rate.',
      });
    }
    await this.checkNewPhotos(caller, changes, held);
    await this.prisma.$transaction(async (tx) => {
      await tx.store.update({ where: { id }, data: { ...changes } });
      await this.audit.record(
        tx,
        caller,
        'store.update',
        id,
        describe(changes),
      );
    });
    return this.reader.one(scopeOwner(caller), id);
  }

  async move(
    caller: Caller,
    id: Uuid,
    { to, reason }: StoreStatusDto,
  ): Promise<Store> {
    const { status: from } = await this.find(caller, id);
    if (caller.role !== 'admin' && !(from === 'rejected' && to === 'pending')) {
      throw forbidden('An owner can only resubmit a rejected store.');
    }
    if (to === 'rejected' && !reason) {
      throw invalid({ reason: 'Say why the store is rejected.' });
    }
    await this.prisma.$transaction(async (tx) => {
      const { count } = await tx.store.updateMany({
        where: { id, status: { equals: from, not: to } },
        data: { status: to, rejection_reason: reason },
      });
      if (count === 0) {
        throw conflict(
          'store_conflict',
          'This store’s status has already changed.',
        );
      }
      await this.audit.record(tx, caller, statusAction(from, to), id, reason);
    });
    return this.reader.one(scopeOwner(caller), id);
  }

  async rate(id: Uuid, rating: string): Promise<Store> {
    await this.prisma.store.updateMany({ where: { id }, data: { rating } });
    return this.reader.one(null, id);
  }

  private async find(
    caller: Caller,
    id: Uuid,
  ): Promise<StorePhotos & { status: StoreStatus }> {
    const store = await this.prisma.store.findFirst({
      where: { id, ...storeScope(caller) },
      select: { status: true, logo_url: true, document_urls: true },
    });
    if (!store) throw notFound('store');
    return store;
  }

  private async checkNewPhotos(
    caller: Caller,
    sent: StorePhotos,
    held: StorePhotos,
  ): Promise<void> {
    await this.uploads.assertOwn(caller.id, 'logo', {
      logo_url: sent.logo_url === held.logo_url ? null : sent.logo_url,
    });
    await this.uploads.assertOwn(caller.id, 'document', {
      document_urls: sent.document_urls?.filter(
        (url) => !held.document_urls?.includes(url),
      ),
    });
  }
}

function describe(changes: StoreChanges): string {
  return Object.entries(changes)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => `${field}: ${String(value)}`)
    .join(', ');
}
