import type { Device, Page, UnheardStore } from '@food-delivery/domain';
import {
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { type Caller, CurrentCaller } from '../access/caller';
import { PageQueryDto } from '../input/paging';
import { AlertsService } from './alerts.service';
import { UnheardStoreQueryDto } from './dto/unheard-store-query.dto';

@ApiTags('Alerts')
@Controller('alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get('devices')
  @Access('vendor')
  @ApiOperation({
    summary: 'List your signed-in devices, and whether each is listening',
  })
  devices(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<Page<Device>> {
    return this.alerts.devices(caller, query);
  }

  @Post('test')
  @Access('vendor')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Ring a test alert on your devices' })
  sendTest(@CurrentCaller() caller: Caller): Promise<void> {
    return this.alerts.sendTest(caller);
  }

  @Get('unheard-stores')
  @Access('admin')
  @ApiOperation({ summary: 'List open stores with no device listening' })
  unheardStores(
    @Query() query: UnheardStoreQueryDto,
  ): Promise<Page<UnheardStore>> {
    return this.alerts.unheardStores(query);
  }
}
