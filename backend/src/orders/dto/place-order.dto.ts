import { LIMITS, type Money, type Uuid } from '@food-delivery/domain';
import {
  AmountField,
  IntField,
  NestedListField,
  TextField,
  UuidField,
} from '../../input/fields';

export class BasketLineDto {
  @UuidField()
  item_id!: Uuid;

  @IntField(1, LIMITS.quantity)
  qty!: number;

  @TextField(LIMITS.lineOptions, {
    optional: true,
    nullable: true,
    blank: true,
    example: 'No onions',
  })
  options?: string | null;
}

export class PlaceOrderDto {
  @UuidField()
  store_id!: Uuid;

  @UuidField()
  customer_id!: Uuid;

  @AmountField()
  delivery_fee!: Money;

  @NestedListField(() => BasketLineDto, { min: 1, max: LIMITS.orderLines })
  lines!: BasketLineDto[];

  @TextField(LIMITS.orderNote, { optional: true, nullable: true, blank: true })
  note?: string | null;
}
