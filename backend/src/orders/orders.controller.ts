import type { Page, TimelineEntry, Uuid } from '@food-delivery/domain';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { type Caller, CurrentCaller } from '../access/caller';
import { scopeOwner } from '../access/scope';
import { IdParam } from '../input/params';
import { ExtraPrepTimeDto } from './dto/extra-prep-time.dto';
import { MoveOrderDto } from './dto/move-order.dto';
import { OrderQueryDto } from './dto/order-query.dto';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { type JsonText, RepliesJsonText } from './json-text';
import { OrderReader } from './order-reader';
import { OrdersService } from './orders.service';

@ApiTags('Orders')
@Controller('orders')
@Access('vendor', 'admin')
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly reader: OrderReader,
  ) {}

  @Get()
  @RepliesJsonText()
  @ApiOperation({ summary: 'List or search orders' })
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: OrderQueryDto,
  ): Promise<JsonText> {
    return this.reader.list(scopeOwner(caller), query);
  }

  @Get(':id')
  @RepliesJsonText()
  @ApiOperation({ summary: 'Read an order and its lines' })
  one(@CurrentCaller() caller: Caller, @IdParam() id: Uuid): Promise<JsonText> {
    return this.reader.one(scopeOwner(caller), id);
  }

  @Get(':id/timeline')
  @ApiOperation({ summary: 'List what has happened to an order' })
  timeline(
    @CurrentCaller() caller: Caller,
    @IdParam() id: Uuid,
  ): Promise<Page<TimelineEntry>> {
    return this.reader.timeline(scopeOwner(caller), id);
  }

  @Post(':id/transition')
  @HttpCode(200)
  @Idempotent()
  @RepliesJsonText()
  @ApiOperation({
    summary: 'Accept, reject or cancel an order, or mark it ready',
  })
  move(
    @CurrentCaller() caller: Caller,
    @IdParam() id: Uuid,
    @Body() move: MoveOrderDto,
    @IdempotencyKey() key?: string,
  ): Promise<JsonText> {
    return this.orders.move(caller, id, move, key);
  }

  @Post(':id/prep-time')
  @Access('vendor')
  @HttpCode(200)
  @Idempotent()
  @RepliesJsonText()
  @ApiOperation({ summary: 'Add prep time to an accepted order' })
  addPrepTime(
    @CurrentCaller() caller: Caller,
    @IdParam() id: Uuid,
    @Body() { minutes }: ExtraPrepTimeDto,
    @IdempotencyKey() key?: string,
  ): Promise<JsonText> {
    return this.orders.addPrepTime(caller, id, minutes, key);
  }
}
