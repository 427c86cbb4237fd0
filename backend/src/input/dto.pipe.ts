import type { ArgumentMetadata, PipeTransform, Type } from '@nestjs/common';
import { readDto } from './parse-dto';

/** Holds every whole body and query string to its DTO. */
export class DtoPipe implements PipeTransform {
  transform(
    given: unknown,
    { type, data, metatype }: ArgumentMetadata,
  ): unknown {
    if (data !== undefined || !metatype) return given;
    const dto = metatype as Type<object>;
    if (type === 'body') return readDto(dto, given ?? {});
    if (type !== 'query') return given;
    // `?status=` is a filter left empty.
    const filled = Object.entries(given as object).filter(
      ([, value]) => value !== '',
    );
    return readDto(dto, Object.fromEntries(filled));
  }
}
