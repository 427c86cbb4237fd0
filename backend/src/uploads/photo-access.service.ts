import type { UploadPurpose, Uuid } from '@food-delivery/domain';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { canSee } from '../access/scope';
import { Secrets } from '../access/secrets';
import { TokenService } from '../access/token.service';
import { PrismaService } from '../database/prisma.service';
import { notFound } from '../errors/api-error';
import type { Upload } from '../generated/prisma/client';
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

/** A thread or a dispute that shows a photo, and the people in it. */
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
        ? await this.customerSideMaySee(upload)
        : await this.maySee(await this.tokens.verify(token), upload));
    if (!allowed) throw notFound('photo');
    return { file: photoFile(this.settings.dataDir, upload.id), isPublic };
  }

  private async maySee(caller: Caller, upload: Upload): Promise<boolean> {
    return (
      canSee(caller, upload.owner_id) ||
      (await this.showings(upload)).some(({ owner_id }) =>
        canSee(caller, owner_id),
      )
    );
  }

  private async customerSideMaySee(upload: Upload): Promise<boolean> {
    const byCustomer = await this.prisma.profile.count({
      where: { id: upload.owner_id, role: 'customer' },
    });
    return (
      byCustomer > 0 ||
      (await this.showings(upload)).some(
        ({ customer_id }) => customer_id !== null,
      )
    );
  }

  /** Only the uploader can share a photo. A direct writer's message that quotes its URL counts for nothing. */
  private showings({ id, owner_id }: Upload): Promise<Showing[]> {
    const url = uploadUrl(id);
    return this.prisma.$queryRaw`
      select s.owner_id, t.customer_id from messages m
        join chat_threads t on t.id = m.thread_id
        left join stores s on s.id = t.store_id
      where m.photo_url = ${url} and m.sender_id = ${owner_id}::uuid
      union all
      select s.owner_id, null from disputes d
        join orders o on o.id = d.order_id
        join stores s on s.id = o.store_id
      where d.photo_urls @> array[${url}::text] and d.opened_by = ${owner_id}::uuid`;
  }
}
