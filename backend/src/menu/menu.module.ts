import { Module } from '@nestjs/common';
import { CategoriesController } from './categories.controller';
import { CategoriesService } from './categories.service';
import { ItemsController } from './items.controller';
import { ItemsService } from './items.service';
import { MenuAccessService } from './menu-access.service';
import { MenuEventsService } from './menu-events.service';
import { MenuController } from './menu.controller';
import { MenuService } from './menu.service';
import { PartnerMenuController } from './partner-menu.controller';
import { SoldOutController } from './sold-out.controller';
import { SoldOutService } from './sold-out.service';

@Module({
  controllers: [
    MenuController,
    CategoriesController,
    ItemsController,
    SoldOutController,
    PartnerMenuController,
  ],
  providers: [
    MenuAccessService,
    MenuService,
    MenuEventsService,
    CategoriesService,
    ItemsService,
    SoldOutService,
  ],
})
export class MenuModule {}
