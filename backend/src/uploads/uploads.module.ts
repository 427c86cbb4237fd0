import { Global, Module } from '@nestjs/common';
import { PartnerUploadsController } from './partner-uploads.controller';
import { PhotoAccessService } from './photo-access.service';
import { UploadsController } from './uploads.controller';
import { UploadsService } from './uploads.service';

@Global()
@Module({
  controllers: [UploadsController, PartnerUploadsController],
  providers: [UploadsService, PhotoAccessService],
  exports: [UploadsService],
})
export class UploadsModule {}
