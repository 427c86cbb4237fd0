import type { Profile } from '@food-delivery/domain';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Ip,
  Patch,
  Post,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { PasswordChangeDto, PasswordCheckDto } from './dto/password.dto';
import { ProfileChangesDto } from './dto/profile.dto';
import { PasswordsService } from './passwords.service';
import { ProfilesService } from './profiles.service';

@ApiTags('Accounts')
@Controller('profile')
@Access('vendor', 'admin')
export class ProfileController {
  constructor(
    private readonly profiles: ProfilesService,
    private readonly passwords: PasswordsService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Read your profile' })
  read(@CurrentCaller() caller: Caller): Promise<Profile> {
    return this.profiles.read(caller);
  }

  @Patch()
  @ApiOperation({ summary: 'Change your profile' })
  change(
    @CurrentCaller() caller: Caller,
    @Body() changes: ProfileChangesDto,
  ): Promise<Profile> {
    return this.profiles.change(caller, changes);
  }

  @Post('password')
  @HttpCode(204)
  @ApiOperation({
    summary: 'Change your password, and sign your other devices out',
  })
  changePassword(
    @CurrentCaller() caller: Caller,
    @Ip() address: string,
    @Body() change: PasswordChangeDto,
  ): Promise<void> {
    return this.passwords.change(caller, address, change);
  }

  @Post('password-check')
  @HttpCode(204)
  @ApiOperation({
    summary: 'Check your password, for a device that has no lock of its own',
  })
  checkPassword(
    @CurrentCaller() caller: Caller,
    @Ip() address: string,
    @Body() { password }: PasswordCheckDto,
  ): Promise<void> {
    return this.passwords.check(caller, address, password);
  }
}
