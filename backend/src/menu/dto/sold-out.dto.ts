import {
  SOLD_OUT_SPANS,
  type SoldOutRequest,
  type SoldOutSpan,
} from '@food-delivery/domain';
import { EnumField } from '../../input/fields';

export class SoldOutDto implements SoldOutRequest {
  @EnumField(SOLD_OUT_SPANS)
  until!: SoldOutSpan;
}
