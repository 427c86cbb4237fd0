import {
  COMMISSION_RATE_PATTERN,
  LIMITS,
  type Money,
  type StoreChanges,
} from '@food-delivery/domain';
import { PartialType } from '@nestjs/swagger';
import { AmountField, BooleanField, IntField } from '../../input/fields';
import { DecimalField } from './decimal-field';
import { NewStoreDto } from './new-store.dto';

export class StoreChangesDto
  extends PartialType(NewStoreDto, { skipNullProperties: false })
  implements StoreChanges
{
  @IntField(LIMITS.prepMinutesMin, LIMITS.prepMinutesMax, { optional: true })
  usual_prep_minutes?: number;

  @AmountField({ optional: true })
  min_order?: Money;

  @BooleanField({ optional: true })
  pause_when_unheard?: boolean;

  @BooleanField({ optional: true })
  pause_after_timeouts?: boolean;

  @DecimalField(COMMISSION_RATE_PATTERN, {
    optional: true,
    example: '0.150',
    message: 'Enter a rate from 0 to 1, with at most three decimals.',
  })
  commission_rate?: string;
}
