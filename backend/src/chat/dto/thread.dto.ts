import { THREAD_KINDS, type ThreadKind } from '@food-delivery/domain';
import { EnumField, UuidField } from '../../input/fields';
import { PageQueryDto } from '../../input/paging';

export class OpenThreadDto {
  @EnumField(THREAD_KINDS)
  kind!: ThreadKind;

  @UuidField({ optional: true, description: 'For an order thread.' })
  order_id?: string;

  @UuidField({ optional: true, description: 'For a support thread.' })
  store_id?: string;
}

export class ThreadQueryDto extends PageQueryDto {
  @EnumField(THREAD_KINDS, { optional: true })
  kind?: ThreadKind;

  @UuidField({ optional: true })
  order_id?: string;
}

export class OpenCustomerThreadDto {
  @UuidField()
  customer_id!: string;

  @UuidField({ optional: true, description: 'Leave it out to reach support.' })
  order_id?: string;
}

export class CustomerPageQueryDto extends PageQueryDto {
  @UuidField()
  customer_id!: string;
}
