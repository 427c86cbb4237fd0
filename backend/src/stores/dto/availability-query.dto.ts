import type { Instant } from '@food-delivery/domain';
import { InstantField } from '../../input/fields';

export class AvailabilityQueryDto {
  @InstantField({ optional: true, description: 'Defaults to now.' })
  at?: Instant;
}
