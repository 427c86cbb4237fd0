import type {
  Earnings,
  PlatformReport,
  StorePerformance,
} from '@food-delivery/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import {
  EarningsQueryDto,
  RangeQueryDto,
  StoreReportQueryDto,
} from './dto/report-query.dto';
import { ReportsService } from './reports.service';

@ApiTags('Reports')
@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get('earnings')
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'Report earnings for a range of days' })
  earnings(
    @CurrentCaller() caller: Caller,
    @Query() query: EarningsQueryDto,
  ): Promise<Earnings> {
    return this.reports.earnings(caller, query);
  }

  @Get('platform')
  @Access('admin')
  @ApiOperation({ summary: 'Report the platform’s totals for a range of days' })
  platform(@Query() query: RangeQueryDto): Promise<PlatformReport> {
    return this.reports.platform(query);
  }

  @Get('performance')
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'Report a store’s acceptance rate and prep time' })
  performance(
    @CurrentCaller() caller: Caller,
    @Query() query: StoreReportQueryDto,
  ): Promise<StorePerformance> {
    return this.reports.performance(caller, query.store_id);
  }
}
