import { UuidField } from '../../input/fields';
import { PageQueryDto } from '../../input/paging';

export class MenuQueryDto extends PageQueryDto {
  @UuidField({ optional: true })
  store_id?: string;
}
