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
import { ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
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
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: MenuQueryDto,
  ): Promise<Page<MenuCategory>> {
    return this.categories.list(caller, query);
  }

  @Post()
  add(
    @CurrentCaller() caller: Caller,
    @Body() category: NewCategoryDto,
  ): Promise<MenuCategory> {
    return this.categories.add(caller, category);
  }

  @Put('order')
  reorder(
    @CurrentCaller() caller: Caller,
    @Body() order: CategoryOrderDto,
  ): Promise<Page<MenuCategory>> {
    return this.categories.reorder(caller, order);
  }

  @Patch(':id')
  rename(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { name }: CategoryNameDto,
  ): Promise<MenuCategory> {
    return this.categories.rename(caller, id, name);
  }

  @Delete(':id')
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<MenuCategory> {
    return this.categories.remove(caller, id);
  }
}
