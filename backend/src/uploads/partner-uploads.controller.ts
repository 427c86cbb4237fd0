import type { Upload } from '@food-delivery/domain';
import { Body, Controller, Post, UploadedFile } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CustomerUploadDto } from './dto/upload.dto';
import { TakesPhoto } from './takes-photo.decorator';
import { UploadsService } from './uploads.service';

@ApiTags('Partner')
@Controller('partner/uploads')
export class PartnerUploadsController {
  constructor(private readonly uploads: UploadsService) {}

  @Post()
  @Access('partner')
  @TakesPhoto()
  @ApiOperation({
    summary: "Upload a customer's photo, for a chat or a dispute",
  })
  upload(
    @Body() { customer_id, purpose }: CustomerUploadDto,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<Upload> {
    return this.uploads.uploadForCustomer(customer_id, purpose, file?.buffer);
  }
}
