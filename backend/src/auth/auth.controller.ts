import type { SignInReply, Tokens } from '@food-delivery/domain';
import { Body, Controller, HttpCode, Ip, Post, Req } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { Request } from 'express';
import { Access } from '../access/access.decorator';
import { AuthService } from './auth.service';
import { RefreshTokenDto } from './dto/refresh-token.dto';
import { SignInDto } from './dto/sign-in.dto';
import { SignInsService } from './sign-ins.service';

@ApiTags('Accounts')
@Controller('auth')
@Access('public')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly signIns: SignInsService,
  ) {}

  @Post('sign-in')
  @HttpCode(200)
  @ApiOperation({
    summary: 'Sign a device in. An unknown e-mail address creates a vendor',
  })
  signIn(
    @Body() body: SignInDto,
    @Ip() address: string,
    @Req() request: Request,
  ): Promise<SignInReply> {
    return this.auth.signIn(body, {
      address,
      userAgent: request.get('user-agent'),
    });
  }

  @Post('refresh')
  @HttpCode(200)
  @ApiOperation({ summary: 'Get a new access token. Safe to repeat' })
  refresh(@Body() { refreshToken }: RefreshTokenDto): Promise<Tokens> {
    return this.signIns.refresh(refreshToken);
  }

  @Post('sign-out')
  @HttpCode(204)
  @ApiOperation({
    summary: "End this device's tokens and socket. Safe to repeat",
  })
  signOut(@Body() { refreshToken }: RefreshTokenDto): Promise<void> {
    return this.signIns.end(refreshToken);
  }
}
