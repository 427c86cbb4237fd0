import type { Uuid } from '@food-delivery/domain';
import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { IdParam } from '../input/params';
import { PartnerMoveDto } from './dto/move-order.dto';
import { PlaceOrderDto } from './dto/place-order.dto';
import { IdempotencyKey, Idempotent } from './idempotency';
import { type JsonText, RepliesJsonText } from './json-text';
import { OrderReader } from './order-reader';
import { OrdersService } from './orders.service';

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
  place(
    @Body() order: PlaceOrderDto,
    @IdempotencyKey() key?: string,
  ): Promise<JsonText> {
    return this.orders.place(order, key);
  }

  @Get(':id')
  @RepliesJsonText()
  one(@IdParam() id: Uuid): Promise<JsonText> {
    return this.reader.one(null, id);
  }

  @Post(':id/transition')
  @HttpCode(200)
  @Idempotent()
  @RepliesJsonText()
  move(
    @IdParam() id: Uuid,
    @Body() move: PartnerMoveDto,
    @IdempotencyKey() key?: string,
  ): Promise<JsonText> {
    return this.orders.moveForPartner(id, move, key);
  }
}
