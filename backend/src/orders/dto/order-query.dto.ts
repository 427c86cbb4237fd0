import {
  type Instant,
  type Island,
  type IslandDate,
  ISLANDS,
  LIMITS,
  ORDER_STATUSES,
  type OrderStatus,
  type Uuid,
} from '@food-delivery/domain';
import {
  DateField,
  EnumField,
  EnumListField,
  InstantField,
  TextField,
  UuidField,
} from '../../input/fields';
import { PageQueryDto } from '../../input/paging';

export class OrderQueryDto extends PageQueryDto {
  @UuidField({ optional: true })
  store_id?: Uuid;

  @EnumListField(ORDER_STATUSES, { optional: true })
  status?: OrderStatus[];

  @EnumField(ISLANDS, { optional: true })
  island?: Island;

  @TextField(LIMITS.search, {
    optional: true,
    blank: true,
    description:
      "An order number, or the start of words in a customer's or an item's name.",
  })
  q?: string;

  @DateField({
    optional: true,
    description: 'The first day on which it may have been placed.',
  })
  from?: IslandDate;

  @DateField({
    optional: true,
    description: 'The last day on which it may have been placed.',
  })
  to?: IslandDate;

  @InstantField({
    optional: true,
    description: 'Only orders picked up or closed at this instant or later.',
  })
  done_since?: Instant;
}
