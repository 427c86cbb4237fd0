import type { Upload } from '@food-delivery/domain';
import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Req,
  Res,
  UploadedFile,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Access, PARTNER_KEY_HEADER } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { bearerToken } from '../access/token.service';
import { UploadDto } from './dto/upload.dto';
import { PhotoAccessService } from './photo-access.service';
import { TakesPhoto } from './takes-photo.decorator';
import { UploadsService } from './uploads.service';

@ApiTags('Photos')
@Controller('uploads')
export class UploadsController {
  constructor(
    private readonly uploads: UploadsService,
    private readonly photos: PhotoAccessService,
  ) {}

  @Post()
  @Access('vendor', 'admin')
  @TakesPhoto()
  @ApiOperation({ summary: 'Upload a photo' })
  upload(
    @CurrentCaller() caller: Caller,
    @Body() { purpose }: UploadDto,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<Upload> {
    return this.uploads.upload(caller, purpose, file?.buffer);
  }

  @Get(':name.jpg')
  @Access('public')
  @ApiOperation({
    summary:
      'Fetch a photo. All but logos and menu photos need a token or the partner key',
  })
  async download(
    @Param('name') name: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const { file, isPublic } = await this.photos.find(name, {
      token: bearerToken(request),
      partnerKey: request.get(PARTNER_KEY_HEADER),
    });
    // A private photo keeps the API's `no-store`, so it never outlasts a sign-out in a browser's cache.
    if (isPublic)
      response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.sendFile(file, { dotfiles: 'allow', cacheControl: false });
  }
}
