import {
  ISLANDS,
  LIMITS,
  type Island,
  type NewStore,
} from '@food-delivery/domain';
import {
  EnumField,
  PhoneField,
  TextField,
  UploadField,
  UploadListField,
} from '../../input/fields';

export class NewStoreDto implements NewStore {
  @TextField(LIMITS.storeName, { example: 'Conch Corner' })
  name!: string;

  @PhoneField()
  phone!: string;

  @EnumField(ISLANDS)
  island!: Island;

  @TextField(LIMITS.address)
  address!: string;

  @TextField(LIMITS.storeCategory, { example: 'Seafood' })
  category!: string;

  @UploadField({ optional: true, nullable: true })
  logo_url?: string | null;

  @UploadListField({ optional: true })
  document_urls?: string[];
}
