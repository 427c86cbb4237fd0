import { EXTRA_PREP_MINUTES, type ExtraPrepTime } from '@food-delivery/domain';
import { EnumField } from '../../input/fields';

export class ExtraPrepTimeDto implements ExtraPrepTime {
  @EnumField(EXTRA_PREP_MINUTES)
  minutes!: ExtraPrepTime['minutes'];
}
