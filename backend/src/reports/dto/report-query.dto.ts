import { IntersectionType } from '@nestjs/swagger';
import { DateField, UuidField } from '../../input/fields';

export class RangeQueryDto {
  @DateField({
    optional: true,
    description: 'The first day; by default the same as `to`.',
  })
  from?: string;

  @DateField({ optional: true, description: 'The last day; by default today.' })
  to?: string;
}

export class StoreReportQueryDto {
  @UuidField()
  store_id!: string;
}

export class EarningsQueryDto extends IntersectionType(
  StoreReportQueryDto,
  RangeQueryDto,
) {}
