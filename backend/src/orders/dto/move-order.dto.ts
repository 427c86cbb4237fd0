import {
  LIMITS,
  ORDER_STATUSES,
  type OrderStatus,
} from '@food-delivery/domain';
import { EnumField, IntField, TextField } from '../../input/fields';

export class PartnerMoveDto {
  @EnumField(ORDER_STATUSES)
  to!: OrderStatus;

  @TextField(LIMITS.reason, {
    optional: true,
    nullable: true,
    blank: true,
    description: 'A vendor or an admin must give one to reject or cancel.',
  })
  reason?: string | null;
}

export class MoveOrderDto extends PartnerMoveDto {
  @IntField(LIMITS.prepMinutesMin, LIMITS.prepMinutesMax, {
    optional: true,
    nullable: true,
    description: 'Required to accept.',
  })
  prep_minutes?: number | null;
}
