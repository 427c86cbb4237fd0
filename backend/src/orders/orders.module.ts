import { Module } from '@nestjs/common';
import { OrderEvents } from './order-events';
import { OrderReader } from './order-reader';
import { OrderSweeps } from './order-sweeps';
import { OrdersController } from './orders.controller';
import { OrdersService } from './orders.service';
import { PartnerOrdersController } from './partner-orders.controller';

@Module({
  controllers: [OrdersController, PartnerOrdersController],
  providers: [OrdersService, OrderReader, OrderEvents, OrderSweeps],
  exports: [OrderReader],
})
export class OrdersModule {}
