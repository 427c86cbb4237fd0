import { UPLOAD_PURPOSES, type UploadPurpose } from '@food-delivery/domain';
import { ApiProperty } from '@nestjs/swagger';
import { EnumField, UuidField } from '../../input/fields';

class PhotoForm {
  /** For Swagger alone: multer takes the file out of the body. */
  @ApiProperty({ type: String, format: 'binary' })
  file?: never;
}

export class UploadDto extends PhotoForm {
  @EnumField(UPLOAD_PURPOSES)
  purpose!: UploadPurpose;
}

export class CustomerUploadDto extends PhotoForm {
  @EnumField(['chat', 'evidence'])
  purpose!: 'chat' | 'evidence';

  @UuidField()
  customer_id!: string;
}
