import type { Upload, UploadPurpose, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { Caller } from '../access/caller';
import { AuditService } from '../audit/audit.service';
import { PrismaService, type Transaction } from '../database/prisma.service';
import { invalid } from '../errors/api-error';
import { Settings } from '../settings/settings';
import { cleanPhoto } from './clean-photo';
import { photoFile, photosFolder } from './photo-files';
import { uploadIdOf, uploadUrl } from './upload-url';

type UrlFields = Record<string, string | string[] | null | undefined>;

@Injectable()
export class UploadsService {
  constructor(
    private readonly settings: Settings,
    private readonly prisma: PrismaService,
    private readonly audit: AuditService,
  ) {}

  upload(
    caller: Caller,
    purpose: UploadPurpose,
    original?: Buffer,
  ): Promise<Upload> {
    return this.store(caller.id, purpose, original, (transaction, id) =>
      this.audit.record(transaction, caller, 'upload.create', id, purpose),
    );
  }

  async uploadForCustomer(
    customerId: Uuid,
    purpose: UploadPurpose,
    original?: Buffer,
  ): Promise<Upload> {
    if (
      !(await this.prisma.profile.count({
        where: { id: customerId, role: 'customer' },
      }))
    ) {
      throw invalid({ customer_id: 'That customer was not found.' });
    }
    return this.store(customerId, purpose, original);
  }

  /**
   * A record may point only at photos that its writer uploaded for that purpose. Otherwise a
   * vendor could read a private photo by quoting its URL in a chat of their own.
   */
  async assertOwn(
    ownerId: Uuid,
    purpose: UploadPurpose,
    fields: UrlFields,
  ): Promise<void> {
    for (const [name, given] of Object.entries(fields)) {
      const urls = new Set([given ?? []].flat());
      if (urls.size === 0) continue;
      const ids = [...urls].flatMap((url) => uploadIdOf(url) ?? []);
      const owned = await this.prisma.upload.count({
        where: { id: { in: ids }, owner_id: ownerId, purpose },
      });
      if (owned < urls.size)
        throw invalid({ [name]: 'That photo was not found. Upload it again.' });
    }
  }

  /** The file is on disk before its row commits, so no URL is ever given for a missing photo. */
  private async store(
    ownerId: Uuid,
    purpose: UploadPurpose,
    original: Buffer | undefined,
    alongside?: (transaction: Transaction, id: Uuid) => Promise<void>,
  ): Promise<Upload> {
    if (!original) throw invalid({ file: 'Choose a photo.' });
    const photo = await cleanPhoto(original);
    const id = randomUUID();
    const file = photoFile(this.settings.dataDir, id);
    await mkdir(photosFolder(this.settings.dataDir), { recursive: true });
    try {
      await writeFile(file, photo, { flush: true });
      await this.prisma.$transaction(async (transaction) => {
        await transaction.upload.create({
          data: { id, owner_id: ownerId, purpose },
        });
        await alongside?.(transaction, id);
      });
    } catch (error) {
      await rm(file, { force: true });
      throw error;
    }
    return { url: uploadUrl(id) };
  }
}
