import { LIMITS } from '@food-delivery/domain';
import {
  applyDecorators,
  PayloadTooLargeException,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import type { Observable } from 'rxjs';
import { ApiError, unreadable } from '../errors/api-error';

const TOO_LARGE = `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`;

const MultipartPhoto = FileInterceptor('file', {
  limits: {
    fileSize: LIMITS.photoBytes,
    files: 1,
    fields: 10,
    fieldSize: 1024,
  },
});

class PhotoInterceptor extends MultipartPhoto {
  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new ApiError(413, 'too_large', TOO_LARGE, {
            fields: { file: TOO_LARGE },
          })
        : unreadable();
    }
  }
}

/** Reads a multipart form whose `file` is a photo. */
export function TakesPhoto(): MethodDecorator {
  return applyDecorators(
    UseInterceptors(PhotoInterceptor),
    ApiConsumes('multipart/form-data'),
  );
}
