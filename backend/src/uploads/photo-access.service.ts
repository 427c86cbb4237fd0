import type { UploadPurpose, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { canSee } from '../access/scope';
import { Secrets } from '../access/secrets';
import { TokenService } from '../access/token.service';
import { PrismaService } from '../database/prisma.service';
import { notFound } from '../errors/api-error';
import { Settings } from '../settings/settings';
import { photoFile } from './photo-files';
import { uploadIdOf, uploadUrl } from './upload-url';

const PUBLIC_PURPOSES: UploadPurpose[] = ['logo', 'menu_item'];

export interface Credentials {
  token: string | null;
  partnerKey?: string;
}

export interface PhotoToSend {
  file: string;
  isPublic: boolean;
}

/** A thread, a dispute or a store that shows a photo, and the people in it. */
interface Showing {
  owner_id: Uuid | null;
  customer_id: Uuid | null;
}

/** Decides who may see a photo: its uploader, and whoever may see a record that shows it. */
@Injectable()
export class PhotoAccessService {
  constructor(
    private readonly settings: Settings,
    private readonly prisma: PrismaService,
    private readonly secrets: Secrets,
    private readonly tokens: TokenService,
  ) {}

  async find(
    name: string,
    { token, partnerKey }: Credentials,
  ): Promise<PhotoToSend> {
    const id = uploadIdOf(uploadUrl(name));
    const upload =
      id && (await this.prisma.upload.findUnique({ where: { id } }));
    if (!upload) throw notFound('photo');
    const isPublic = PUBLIC_PURPOSES.includes(upload.purpose);
    const allowed =
      isPublic ||
      (this.secrets.isPartnerKey(partnerKey)
        ? await this.customerSideMaySee(upload.id, upload.owner_id)
        : await this.maySee(
            await this.tokens.verify(token),
            upload.id,
            upload.owner_id,
          ));
    if (!allowed) throw notFound('photo');
    return { file: photoFile(this.settings.dataDir, upload.id), isPublic };
  }

  private async maySee(
    caller: Caller,
    id: Uuid,
    uploaderId: Uuid,
  ): Promise<boolean> {
    return (
      canSee(caller, uploaderId) ||
      (await this.showings(id)).some(({ owner_id }) => canSee(caller, owner_id))
    );
  }

  private async customerSideMaySee(
    id: Uuid,
    uploaderId: Uuid,
  ): Promise<boolean> {
    const byCustomer = await this.prisma.profile.count({
      where: { id: uploaderId, role: 'customer' },
    });
    return (
      byCustomer > 0 ||
      (await this.showings(id)).some(({ customer_id }) => customer_id !== null)
    );
  }

  private showings(id: Uuid): Promise<Showing[]> {
    const url = uploadUrl(id);
    return this.prisma.$queryRaw`
      select s.owner_id, t.customer_id from messages m
        join chat_threads t on t.id = m.thread_id
        left join stores s on s.id = t.store_id
      where m.photo_url = ${url}
      union all
      select s.owner_id, null from disputes d
        join orders o on o.id = d.order_id
        join stores s on s.id = o.store_id
      where d.photo_urls @> array[${url}::text]
      union all
      select owner_id, null from stores where document_urls @> array[${url}::text]`;
  }
}
