import { UuidField } from '../../input/fields';
import { PageQueryDto } from '../../input/paging';

export class AuditQueryDto extends PageQueryDto {
  @UuidField({ optional: true, description: 'Only the changes to this record' })
  target_id?: string;
}
