import type { MenuItem, Page, SoldOutEnds } from '@food-delivery/domain';
import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdParam } from '../input/params';
import { SoldOutDto } from './dto/sold-out.dto';
import { SoldOutService } from './sold-out.service';

@ApiTags('Menu')
@Access('vendor')
@Controller()
export class SoldOutController {
  constructor(private readonly soldOut: SoldOutService) {}

  @Get('stores/:id/sold-out-ends')
  @ApiOperation({ summary: 'See when each kind of sold-out would end' })
  ends(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<SoldOutEnds> {
    return this.soldOut.ends(caller, id);
  }

  @Post('menu-items/:id/sold-out')
  @HttpCode(200)
  @ApiOperation({ summary: 'Mark an item sold out' })
  sellOutItem(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { until }: SoldOutDto,
  ): Promise<MenuItem> {
    return this.soldOut.sellOutItem(caller, id, until);
  }

  @Post('menu-categories/:id/sold-out')
  @HttpCode(200)
  @ApiOperation({ summary: 'Mark a category’s items sold out' })
  sellOutCategory(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { until }: SoldOutDto,
  ): Promise<Page<MenuItem>> {
    return this.soldOut.sellOutCategory(caller, id, until);
  }

  @Delete('menu-categories/:id/sold-out')
  @ApiOperation({ summary: 'Bring back the items sold out with a category' })
  restoreCategory(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Page<MenuItem>> {
    return this.soldOut.restoreCategory(caller, id);
  }
}
