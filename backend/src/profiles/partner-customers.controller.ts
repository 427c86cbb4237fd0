import type { Profile } from '@food-delivery/domain';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { NewCustomerDto } from './dto/profile.dto';
import { ProfilesService } from './profiles.service';

@ApiTags('Partner')
@Controller('partner/customers')
export class PartnerCustomersController {
  constructor(private readonly profiles: ProfilesService) {}

  @Post()
  @Access('partner')
  @Idempotent()
  @ApiOperation({ summary: 'Add a customer' })
  create(
    @Body() customer: NewCustomerDto,
    @IdempotencyKey() key?: string,
  ): Promise<Profile> {
    return this.profiles.createCustomer(customer, key);
  }
}
