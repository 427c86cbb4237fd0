import {
  parseDate,
  type SpecialHours,
  type StoreCalendar,
  type WeeklyHours,
} from '@food-delivery/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Put,
  Query,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdParam, ParsedParam } from '../input/params';
import { DateRunDto, SpecialHoursDto, WeeklyHoursDto } from './dto/hours.dto';
import { SpecialHoursService } from './special-hours.service';
import { WeeklyHoursService } from './weekly-hours.service';

@ApiTags('Hours and pauses')
@Controller('stores/:id')
export class HoursController {
  constructor(
    private readonly weekly: WeeklyHoursService,
    private readonly special: SpecialHoursService,
  ) {}

  @Get('hours')
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'Read a store’s weekly hours' })
  week(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<WeeklyHours> {
    return this.weekly.read(caller, id);
  }

  @Put('hours')
  @Access('vendor')
  @ApiOperation({ summary: 'Replace a store’s weekly hours' })
  replaceWeek(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() week: WeeklyHoursDto,
  ): Promise<WeeklyHours> {
    return this.weekly.replace(caller, id, week);
  }

  @Get('calendar')
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'Read a store’s special hours and coming holidays' })
  calendar(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<StoreCalendar> {
    return this.special.calendar(caller, id);
  }

  @Put('special-hours/:date')
  @Access('vendor')
  @ApiOperation({ summary: 'Set one date’s hours. No ranges means closed' })
  setSpecial(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @ParsedParam('date', parseDate) date: string,
    @Body() hours: SpecialHoursDto,
  ): Promise<SpecialHours> {
    return this.special.set(caller, id, date, hours);
  }

  @Delete('special-hours/:date')
  @Access('vendor')
  @HttpCode(204)
  @ApiOperation({ summary: 'Return a date to the weekly hours' })
  removeSpecial(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @ParsedParam('date', parseDate) date: string,
    @Query() { until }: DateRunDto,
  ): Promise<void> {
    return this.special.remove(caller, id, date, until);
  }
}
