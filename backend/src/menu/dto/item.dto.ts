import {
  LIMITS,
  type MenuItemChanges,
  type NewMenuItem,
} from '@food-delivery/domain';
import {
  BooleanField,
  PriceField,
  TextField,
  UploadField,
  UuidField,
} from '../../input/fields';

class ItemOptionsDto {
  @TextField(LIMITS.itemDescription, { optional: true, blank: true })
  description?: string;

  @UploadField({ optional: true, nullable: true })
  photo_url?: string | null;

  @BooleanField({
    optional: true,
    description: 'False is sold out until turned back on.',
  })
  available?: boolean;
}

export class NewItemDto extends ItemOptionsDto implements NewMenuItem {
  @UuidField()
  store_id!: string;

  @UuidField()
  category_id!: string;

  @TextField(LIMITS.itemName, { example: 'Conch Fritters' })
  name!: string;

  @PriceField()
  price!: string;
}

export class ItemChangesDto extends ItemOptionsDto implements MenuItemChanges {
  @UuidField({ optional: true })
  category_id?: string;

  @TextField(LIMITS.itemName, { optional: true })
  name?: string;

  @PriceField({ optional: true })
  price?: string;

  @BooleanField({
    optional: true,
    description: 'The one field that an admin sets.',
  })
  hidden_by_admin?: boolean;
}
