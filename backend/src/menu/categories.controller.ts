import type { MenuCategory, Page } from '@food-delivery/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { IdParam } from '../input/params';
import { CategoriesService } from './categories.service';
import {
  CategoryNameDto,
  CategoryOrderDto,
  NewCategoryDto,
} from './dto/category.dto';
import { MenuQueryDto } from './dto/menu-query.dto';

@ApiTags('Menu')
@Access('vendor')
@Controller('menu-categories')
export class CategoriesController {
  constructor(private readonly categories: CategoriesService) {}

  @Get()
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'List menu categories in their order' })
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: MenuQueryDto,
  ): Promise<Page<MenuCategory>> {
    return this.categories.list(caller, query);
  }

  @Post()
  @Idempotent()
  @ApiOperation({ summary: 'Add a menu category' })
  add(
    @CurrentCaller() caller: Caller,
    @Body() category: NewCategoryDto,
    @IdempotencyKey() key?: string,
  ): Promise<MenuCategory> {
    return this.categories.add(caller, category, key);
  }

  @Put('order')
  @ApiOperation({ summary: 'Put a store’s categories in order' })
  reorder(
    @CurrentCaller() caller: Caller,
    @Body() order: CategoryOrderDto,
  ): Promise<Page<MenuCategory>> {
    return this.categories.reorder(caller, order);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Rename a category' })
  rename(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { name }: CategoryNameDto,
  ): Promise<MenuCategory> {
    return this.categories.rename(caller, id, name);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Delete an empty category' })
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<MenuCategory> {
    return this.categories.remove(caller, id);
  }
}
