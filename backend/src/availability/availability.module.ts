import { Module } from '@nestjs/common';
import { StoresModule } from '../stores/stores.module';
import { AdminPausesController } from './admin-pauses.controller';
import { AdminPausesService } from './admin-pauses.service';
import { AvailabilitySweep } from './availability-sweep';
import { HoursController } from './hours.controller';
import { OwnerPausesController } from './owner-pauses.controller';
import { OwnerPausesService } from './owner-pauses.service';
import { SpecialHoursService } from './special-hours.service';
import { WeeklyHoursService } from './weekly-hours.service';

@Module({
  imports: [StoresModule],
  controllers: [HoursController, OwnerPausesController, AdminPausesController],
  providers: [
    WeeklyHoursService,
    SpecialHoursService,
    OwnerPausesService,
    AdminPausesService,
    AvailabilitySweep,
  ],
})
export class AvailabilityModule {}
