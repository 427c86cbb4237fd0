import {
  INPUT_PROBLEMS,
  wordRefusal,
  type Parser,
} from '@food-delivery/domain';
import { applyDecorators } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ValidateBy, ValidateIf } from 'class-validator';

export interface FieldOptions {
  /** May be left out. */
  optional?: boolean;
  /** May be null. */
  nullable?: boolean;
  description?: string;
  example?: unknown;
}

/** Stands in a DTO for a value that could not be read, until validation reports it. */
export class Refused {
  constructor(readonly message: string) {}
}

/** Turns a value from JSON or a query string into its clean form. */
export type Reader = (given: unknown) => unknown;

export function readWith(
  parser: Parser<unknown>,
  { numbers = false } = {},
): Reader {
  return (given) => {
    const typed = numbers && typeof given === 'number' ? String(given) : given;
    if (typeof typed !== 'string')
      return new Refused(numbers ? 'Send a number or text.' : 'Send text.');
    const parsed = parser(typed);
    return parsed.ok ? parsed.value : new Refused(wordRefusal(parsed));
  };
}

export function readList(read: Reader, least: number, most: number): Reader {
  return (given) => {
    if (!Array.isArray(given)) return new Refused('Send a list.');
    if (given.length < least) return new Refused(`Send at least ${least}.`);
    if (given.length > most) return new Refused(`Send at most ${most}.`);
    const values = given.map((item) => read(item));
    return values.find((value) => value instanceof Refused) ?? values;
  };
}

/** One declaration that normalises a DTO's field, validates it and describes it to Swagger. */
export function field(
  read: Reader,
  schema: ApiPropertyOptions,
  { optional = false, nullable = false, ...notes }: FieldOptions = {},
): PropertyDecorator {
  return applyDecorators(
    ApiProperty({
      ...schema,
      ...notes,
      nullable,
      required: !optional,
    } as ApiPropertyOptions),
    Transform(({ obj, key }) => {
      const given = (obj as Record<string, unknown>)[key];
      return given == null ? given : read(given);
    }),
    ValidateIf((_, value) =>
      value === undefined ? !optional : value !== null || !nullable,
    ),
    ValidateBy({
      name: 'field',
      validator: {
        validate: (value) => value != null && !(value instanceof Refused),
        defaultMessage: (failed) =>
          failed?.value instanceof Refused
            ? failed.value.message
            : INPUT_PROBLEMS.required(),
      },
    }),
  );
}
