import {
  LIMITS,
  STORE_STATUSES,
  type StoreStatus,
  type StoreStatusChange,
} from '@food-delivery/domain';
import { EnumField, TextField } from '../../input/fields';

export class StoreStatusDto implements StoreStatusChange {
  @EnumField(STORE_STATUSES)
  to!: StoreStatus;

  @TextField(LIMITS.reason, {
    optional: true,
    blank: true,
    description: 'Required to reject.',
  })
  reason?: string;
}
