import { Module } from '@nestjs/common';
import { AttemptsService } from './attempts.service';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { SignInsService } from './sign-ins.service';

@Module({
  controllers: [AuthController],
  providers: [AuthService, AttemptsService, SignInsService],
  exports: [AttemptsService],
})
export class AuthModule {}
