import type { Uuid } from '@food-delivery/domain';
import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { IdParam } from '../input/params';
import { PartnerMoveDto } from './dto/move-order.dto';
import { PlaceOrderDto } from './dto/place-order.dto';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { type JsonText, RepliesJsonText } from './json-text';
import { OrderReader } from './order-reader';
import { OrdersService } from './orders.service';

@ApiTags('Partner')
@Controller('partner/orders')
@Access('partner')
export class PartnerOrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly reader: OrderReader,
  ) {}

  @Post()
  @Idempotent()
  @RepliesJsonText()
  @ApiOperation({ summary: 'Place an order, priced from the menu' })
  place(
    @Body() order: PlaceOrderDto,
    @IdempotencyKey() key?: string,
  ): Promise<JsonText> {
    return this.orders.place(order, key);
  }

  @Get(':id')
  @RepliesJsonText()
  @ApiOperation({ summary: 'Read an order and its lines' })
  one(@IdParam() id: Uuid): Promise<JsonText> {
    return this.reader.one(null, id);
  }

  @Post(':id/transition')
  @HttpCode(200)
  @Idempotent()
  @RepliesJsonText()
  @ApiOperation({ summary: 'Mark an order picked up, delivered or cancelled' })
  move(
    @IdParam() id: Uuid,
    @Body() move: PartnerMoveDto,
    @IdempotencyKey() key?: string,
  ): Promise<JsonText> {
    return this.orders.moveForPartner(id, move, key);
  }
}
