import {
  LIMITS,
  MENU_LIMITS,
  type CategoryOrder,
  type NewMenuCategory,
} from '@food-delivery/domain';
import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsUUID } from 'class-validator';
import { TextField, UuidField } from '../../input/fields';

export class CategoryNameDto {
  @TextField(LIMITS.categoryName, { example: 'Starters' })
  name!: string;
}

export class NewCategoryDto extends CategoryNameDto implements NewMenuCategory {
  @UuidField()
  store_id!: string;
}

const ID_LIST = { message: 'Give a list of category ids.' };

export class CategoryOrderDto implements CategoryOrder {
  @UuidField()
  store_id!: string;

  @ApiProperty({ type: [String], format: 'uuid' })
  @IsArray(ID_LIST)
  @ArrayMaxSize(MENU_LIMITS.categories, ID_LIST)
  @IsUUID('loose', { ...ID_LIST, each: true })
  ids!: string[];
}
