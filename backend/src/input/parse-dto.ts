import type { Type } from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { isObject, validateSync, type ValidationError } from 'class-validator';
import { invalid, unreadable } from '../errors/api-error';

/** No request nests deeper than a list of objects. The libraries below recurse without a limit. */
const DEEPEST = 6;

/** Also refuses keys such as `constructor`, which class-transformer would act on or drop unseen. */
function isPlainData(value: unknown, depth = DEEPEST): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth > 0 &&
    Object.entries(value).every(
      ([key, inner]) =>
        !(key in Object.prototype) && isPlainData(inner, depth - 1),
    )
  );
}

function fieldMessages(
  errors: ValidationError[],
  prefix = '',
): [string, string][] {
  return errors.flatMap(({ property, constraints = {}, children = [] }) => {
    const name = prefix + property;
    const message = constraints.whitelistValidation
      ? 'This field cannot be set.'
      : (constraints.field ?? Object.values(constraints)[0]);
    return message ? [[name, message]] : fieldMessages(children, `${name}.`);
  });
}

export function readDto<Dto extends object>(
  type: Type<Dto>,
  given: unknown,
): Dto {
  if (!isObject(given) || !isPlainData(given)) throw unreadable();
  const dto = plainToInstance(type, given);
  const errors = validateSync(dto, {
    whitelist: true,
    forbidNonWhitelisted: true,
    forbidUnknownValues: false,
  });
  if (errors.length > 0)
    throw invalid(Object.fromEntries(fieldMessages(errors)));
  return dto;
}

/** Normalises and validates input from outside HTTP, such as a socket frame. */
export function parseDto<Dto extends object>(
  type: Type<Dto>,
  given: unknown,
): Promise<Dto> {
  return new Promise((resolve) => resolve(readDto(type, given)));
}
