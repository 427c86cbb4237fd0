import {
  LIMITS,
  RANGES_PER_DAY,
  WEEKDAYS,
  type ClockRange,
  type ClockTime,
  type IslandDate,
  type WeeklyHours,
  type WeeklyRange,
} from '@food-delivery/domain';
import {
  ClockField,
  DateField,
  IntField,
  NestedListField,
  TextField,
} from '../../input/fields';

export class ClockRangeDto implements ClockRange {
  @ClockField({ example: '18:00' })
  opens!: ClockTime;

  @ClockField({
    example: '02:00',
    description: 'At or before `opens` means the next day.',
  })
  closes!: ClockTime;
}

export class WeeklyRangeDto extends ClockRangeDto implements WeeklyRange {
  @IntField(0, 6, { description: '0 is Sunday.' })
  weekday!: number;
}

export class WeeklyHoursDto implements WeeklyHours {
  @NestedListField(() => WeeklyRangeDto, {
    min: 0,
    max: WEEKDAYS.length * RANGES_PER_DAY,
  })
  ranges!: WeeklyRangeDto[];
}

export class DateRunDto {
  @DateField({
    optional: true,
    description: 'The last date of a run of dates.',
  })
  until?: IslandDate;
}

export class SpecialHoursDto extends DateRunDto {
  @NestedListField(() => ClockRangeDto, { min: 0, max: RANGES_PER_DAY })
  ranges!: ClockRangeDto[];

  @TextField(LIMITS.specialHoursLabel, {
    optional: true,
    nullable: true,
    blank: true,
    example: 'Christmas Day',
  })
  label?: string | null;
}
