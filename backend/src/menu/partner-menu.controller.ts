import type { Menu } from '@food-delivery/domain';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { IdParam } from '../input/params';
import { MenuService } from './menu.service';

@ApiTags('Partner')
@Access('partner')
@Controller('partner/stores/:id/menu')
export class PartnerMenuController {
  constructor(private readonly menus: MenuService) {}

  @Get()
  @ApiOperation({ summary: 'Read a store’s menu as customers see it' })
  read(@IdParam() id: string): Promise<Menu> {
    return this.menus.forCustomers(id);
  }
}
