import {
  BUSY_MINUTES,
  LIMITS,
  PAUSE_ENDS,
  PAUSE_MINUTES,
  type BusyMinutes,
  type PauseEnd,
  type PauseMinutes,
} from '@food-delivery/domain';
import { EnumField, TextField } from '../../input/fields';

/** One of the two fields. */
export class PauseDto {
  @EnumField(PAUSE_MINUTES, { optional: true })
  minutes?: PauseMinutes;

  @EnumField(PAUSE_ENDS, { optional: true })
  until?: PauseEnd;
}

export class BusyDto {
  @EnumField(BUSY_MINUTES)
  minutes!: BusyMinutes;
}

export class AdminPauseDto {
  @TextField(LIMITS.reason, { example: 'Tropical storm warning' })
  reason!: string;
}
