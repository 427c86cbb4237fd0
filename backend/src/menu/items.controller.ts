import type { MenuItem, Page } from '@food-delivery/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { IdParam } from '../input/params';
import { ItemChangesDto, NewItemDto } from './dto/item.dto';
import { MenuQueryDto } from './dto/menu-query.dto';
import { ItemsService } from './items.service';

@ApiTags('Menu')
@Controller('menu-items')
export class ItemsController {
  constructor(private readonly items: ItemsService) {}

  @Get()
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'List menu items by name' })
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: MenuQueryDto,
  ): Promise<Page<MenuItem>> {
    return this.items.list(caller, query);
  }

  @Post()
  @Access('vendor')
  @Idempotent()
  @ApiOperation({ summary: 'Add a menu item' })
  add(
    @CurrentCaller() caller: Caller,
    @Body() item: NewItemDto,
    @IdempotencyKey() key?: string,
  ): Promise<MenuItem> {
    return this.items.add(caller, item, key);
  }

  @Patch(':id')
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'Change an item, or hide it as an admin' })
  change(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() changes: ItemChangesDto,
  ): Promise<MenuItem> {
    return this.items.change(caller, id, changes);
  }

  @Delete(':id')
  @Access('vendor')
  @ApiOperation({ summary: 'Delete an item. Past orders keep it' })
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<MenuItem> {
    return this.items.remove(caller, id);
  }
}
