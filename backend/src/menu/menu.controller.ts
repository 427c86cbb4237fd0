import type { Menu } from '@food-delivery/domain';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdParam } from '../input/params';
import { MenuService } from './menu.service';

@ApiTags('Menu')
@Access('vendor', 'admin')
@Controller('stores/:id/menu')
export class MenuController {
  constructor(private readonly menus: MenuService) {}

  @Get()
  @ApiOperation({ summary: 'Read a store’s whole menu' })
  read(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Menu> {
    return this.menus.forStaff(caller, id);
  }
}
