import type { Device, Page, UnheardStore } from '@food-delivery/domain';
import {
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { type Caller, CurrentCaller } from '../access/caller';
import { PageQueryDto } from '../input/paging';
import { AlertsService } from './alerts.service';
import { UnheardStoreQueryDto } from './dto/unheard-store-query.dto';

@Controller('alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get('devices')
  @Access('vendor')
  devices(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<Page<Device>> {
    return this.alerts.devices(caller, query);
  }

  @Post('test')
  @Access('vendor')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendTest(@CurrentCaller() caller: Caller): Promise<void> {
    return this.alerts.sendTest(caller);
  }

  @Get('unheard-stores')
  @Access('admin')
  unheardStores(
    @Query() query: UnheardStoreQueryDto,
  ): Promise<Page<UnheardStore>> {
    return this.alerts.unheardStores(query);
  }
}
