import { LIMITS } from '@food-delivery/domain';
import { TextField, UploadField, UuidField } from '../../input/fields';

export class MessageContentDto {
  @TextField(LIMITS.messageBody, { blank: true, optional: true })
  body?: string;

  @UploadField({ optional: true, nullable: true })
  photo_url?: string | null;
}

/** The data of a `message.send` frame. */
export class SendMessageDto extends MessageContentDto {
  @UuidField()
  thread_id!: string;

  @UuidField()
  client_id!: string;
}

export class CustomerMessageDto extends MessageContentDto {
  @UuidField()
  customer_id!: string;

  @UuidField({
    optional: true,
    description: 'A repeat with the same one stores nothing new.',
  })
  client_id?: string;
}
