import {
  AUDIENCES,
  LIMITS,
  type Audience,
  type Instant,
} from '@food-delivery/domain';
import { EnumField, InstantField, TextField } from '../../input/fields';

export class CreateAnnouncementDto {
  @TextField(LIMITS.announcementTitle)
  title!: string;

  @TextField(LIMITS.announcementBody)
  body!: string;

  @EnumField(AUDIENCES)
  audience!: Audience;

  @InstantField({
    optional: true,
    nullable: true,
    description: 'At least 5 minutes ahead. Leave it out to send now.',
  })
  send_at?: Instant | null;
}
