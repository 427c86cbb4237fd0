import { Module } from '@nestjs/common';
import { PartnerStoresController } from './partner-stores.controller';
import { StoreEvents } from './store-events';
import { StoreReader } from './store-reader';
import { StoresController } from './stores.controller';
import { StoresService } from './stores.service';

@Module({
  controllers: [StoresController, PartnerStoresController],
  providers: [StoresService, StoreReader, StoreEvents],
  exports: [StoreReader],
})
export class StoresModule {}
