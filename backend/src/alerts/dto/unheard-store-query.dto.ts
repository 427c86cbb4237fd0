import {
  type Island,
  ISLANDS,
  type UnheardStoreQuery,
} from '@food-delivery/domain';
import { EnumField } from '../../input/fields';
import { PageQueryDto } from '../../input/paging';

export class UnheardStoreQueryDto
  extends PageQueryDto
  implements UnheardStoreQuery
{
  @EnumField(ISLANDS, { optional: true })
  island?: Island;
}
