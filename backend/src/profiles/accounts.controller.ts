import type { Profile, TemporaryPassword } from '@food-delivery/domain';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdParam } from '../input/params';
import { NewAdminDto } from './dto/profile.dto';
import { PasswordsService } from './passwords.service';
import { ProfilesService } from './profiles.service';

@ApiTags('Accounts')
@Controller()
@Access('admin')
export class AccountsController {
  constructor(
    private readonly profiles: ProfilesService,
    private readonly passwords: PasswordsService,
  ) {}

  @Post('admins')
  @ApiOperation({ summary: 'Add an admin' })
  createAdmin(
    @CurrentCaller() caller: Caller,
    @Body() admin: NewAdminDto,
  ): Promise<Profile> {
    return this.profiles.createAdmin(caller, admin);
  }

  @Post('vendors/:id/temporary-password')
  @ApiOperation({
    summary: 'Give a vendor a new random password, and sign their devices out',
  })
  issueTemporaryPassword(
    @CurrentCaller() caller: Caller,
    @IdParam() vendorId: string,
  ): Promise<TemporaryPassword> {
    return this.passwords.issueTemporary(caller, vendorId);
  }
}
