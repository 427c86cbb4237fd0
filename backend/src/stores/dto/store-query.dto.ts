import {
  ISLANDS,
  LIMITS,
  STORE_STATUSES,
  type Island,
  type StoreStatus,
} from '@food-delivery/domain';
import { EnumField, TextField } from '../../input/fields';
import { PageQueryDto } from '../../input/paging';

export class PublicStoreQueryDto extends PageQueryDto {
  @EnumField(ISLANDS, { optional: true })
  island?: Island;
}

export class StoreQueryDto extends PublicStoreQueryDto {
  @EnumField(STORE_STATUSES, { optional: true })
  status?: StoreStatus;

  @TextField(LIMITS.search, {
    optional: true,
    blank: true,
    description: 'Part of the store’s name, or of its owner’s name or e-mail.',
  })
  q?: string;
}
