import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { AccountsController } from './accounts.controller';
import { FirstAdmin } from './first-admin';
import { PartnerCustomersController } from './partner-customers.controller';
import { PasswordsService } from './passwords.service';
import { ProfileController } from './profile.controller';
import { ProfilesService } from './profiles.service';

@Module({
  imports: [AuthModule],
  controllers: [
    ProfileController,
    AccountsController,
    PartnerCustomersController,
  ],
  providers: [ProfilesService, PasswordsService, FirstAdmin],
})
export class ProfilesModule {}
