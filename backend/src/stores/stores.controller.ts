import type { Availability, Page, Store } from '@food-delivery/domain';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { scopeOwner } from '../access/scope';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { IdParam } from '../input/params';
import { AvailabilityQueryDto } from './dto/availability-query.dto';
import { NewStoreDto } from './dto/new-store.dto';
import { StoreChangesDto } from './dto/store-changes.dto';
import { StoreQueryDto } from './dto/store-query.dto';
import { StoreStatusDto } from './dto/store-status.dto';
import { StoreReader } from './store-reader';
import { StoresService } from './stores.service';

@ApiTags('Stores')
@Controller('stores')
@Access('vendor', 'admin')
export class StoresController {
  constructor(
    private readonly stores: StoresService,
    private readonly reader: StoreReader,
  ) {}

  @Post()
  @Access('vendor')
  @Idempotent()
  @ApiOperation({ summary: 'Apply for a new store' })
  create(
    @CurrentCaller() caller: Caller,
    @Body() details: NewStoreDto,
    @IdempotencyKey() key?: string,
  ): Promise<Store> {
    return this.stores.create(caller, details, key);
  }

  @Get()
  @ApiOperation({ summary: 'List your stores, or all of them as an admin' })
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: StoreQueryDto,
  ): Promise<Page<Store>> {
    return this.reader.page(scopeOwner(caller), query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Read a store' })
  show(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Store> {
    return this.reader.one(scopeOwner(caller), id);
  }

  @Get(':id/availability')
  @ApiOperation({ summary: 'See whether a store takes orders at an instant' })
  availability(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() { at }: AvailabilityQueryDto,
  ): Promise<Availability> {
    return this.reader.availability(scopeOwner(caller), id, at);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Change a store’s details' })
  change(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() changes: StoreChangesDto,
  ): Promise<Store> {
    return this.stores.change(caller, id, changes);
  }

  @Post(':id/status')
  @HttpCode(200)
  @ApiOperation({ summary: 'Approve, reject, suspend or resubmit a store' })
  move(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() move: StoreStatusDto,
  ): Promise<Store> {
    return this.stores.move(caller, id, move);
  }
}
