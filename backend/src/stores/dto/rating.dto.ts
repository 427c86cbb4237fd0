import { RATING_PATTERN } from '@food-delivery/domain';
import { DecimalField } from './decimal-field';

export class RatingDto {
  @DecimalField(RATING_PATTERN, {
    example: '4.5',
    message: 'Enter a rating from 1 to 5, with at most one decimal.',
  })
  rating!: string;
}
