import type { Availability, Page, PublicStore } from '@food-delivery/domain';
import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { IdParam } from '../input/params';
import { AvailabilityQueryDto } from './dto/availability-query.dto';
import { RatingDto } from './dto/rating.dto';
import { PublicStoreQueryDto } from './dto/store-query.dto';
import { toPublicStore } from './store-document';
import { StoreReader } from './store-reader';
import { StoresService } from './stores.service';

@ApiTags('Partner')
@Controller('partner/stores')
@Access('partner')
export class PartnerStoresController {
  constructor(
    private readonly stores: StoresService,
    private readonly reader: StoreReader,
  ) {}

  @Get()
  @ApiOperation({ summary: 'List the stores that customers can see' })
  async list(@Query() query: PublicStoreQueryDto): Promise<Page<PublicStore>> {
    const page = await this.reader.page(null, { ...query, status: 'approved' });
    return { ...page, items: page.items.map(toPublicStore) };
  }

  @Get(':id')
  @ApiOperation({ summary: 'Read a store as customers see it' })
  async show(@IdParam() id: string): Promise<PublicStore> {
    return toPublicStore(await this.reader.one(null, id));
  }

  @Get(':id/availability')
  @ApiOperation({ summary: 'See whether a store takes orders at an instant' })
  availability(
    @IdParam() id: string,
    @Query() { at }: AvailabilityQueryDto,
  ): Promise<Availability> {
    return this.reader.availability(null, id, at);
  }

  @Put(':id/rating')
  @ApiOperation({ summary: 'Set a store’s rating' })
  async rate(
    @IdParam() id: string,
    @Body() { rating }: RatingDto,
  ): Promise<PublicStore> {
    return toPublicStore(await this.stores.rate(id, rating));
  }
}
