import {
  LIMITS,
  MENU_LIMITS,
  type CategoryOrder,
  type NewMenuCategory,
} from '@food-delivery/domain';
import { TextField, UuidField, UuidListField } from '../../input/fields';

export class CategoryNameDto {
  @TextField(LIMITS.categoryName, { example: 'Starters' })
  name!: string;
}

export class NewCategoryDto extends CategoryNameDto implements NewMenuCategory {
  @UuidField()
  store_id!: string;
}

export class CategoryOrderDto implements CategoryOrder {
  @UuidField()
  store_id!: string;

  @UuidListField(MENU_LIMITS.categories)
  ids!: string[];
}
