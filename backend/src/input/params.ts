import type { Parser } from '@food-delivery/domain';
import { Param } from '@nestjs/common';
import { invalid, notFound } from '../errors/api-error';
import { readWith, Refused } from './field';
import { isUuid } from './formats';

/** An id in the path. One that is no UUID names nothing. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, {
    transform(given: unknown): string {
      if (!isUuid(given)) throw notFound('record');
      return given.toLowerCase();
    },
  });
}

export function ParsedParam(
  name: string,
  parser: Parser<unknown>,
): ParameterDecorator {
  const read = readWith(parser);
  return Param(name, {
    transform(given: unknown): unknown {
      const value = read(given);
      if (value instanceof Refused) throw invalid({ [name]: value.message });
      return value;
    },
  });
}
