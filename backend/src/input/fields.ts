import {
  LIMITS,
  parseAmount,
  parseClockTime,
  parseDate,
  parseEmail,
  parsePassword,
  parsePhone,
  parsePrice,
  textParser,
  wholeNumberParser,
  type Parser,
} from '@food-delivery/domain';
import { applyDecorators, type Type } from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { isObject, ValidateNested } from 'class-validator';
import { uploadIdOf } from '../uploads/upload-url';
import {
  field,
  readList,
  readWith,
  Refused,
  type FieldOptions,
  type Reader,
} from './field';
import { isInstant, isUuid } from './formats';

type FieldDecorator = (options?: FieldOptions) => PropertyDecorator;

function typedField(
  parser: Parser<unknown>,
  example: string,
  format?: string,
): FieldDecorator {
  return (options) =>
    field(readWith(parser), { type: String, example, format }, options);
}

export const EmailField = typedField(parseEmail, 'name@example.com', 'email');
export const PhoneField = typedField(parsePhone, '(649) 231-1234');
export const PasswordField = typedField(
  parsePassword,
  'at least 8 characters',
  'password',
);
export const DateField = typedField(parseDate, '2027-12-25', 'date');
export const ClockField = typedField(parseClockTime, '21:30');

/** Any parser of the domain package. A JSON number is read as the text that it prints as. */
export function ParsedField(
  parser: Parser<unknown>,
  options?: FieldOptions,
): PropertyDecorator {
  return field(readWith(parser, { numbers: true }), { type: String }, options);
}

export const PriceField: FieldDecorator = (options) =>
  ParsedField(parsePrice, { example: '12.50', ...options });
export const AmountField: FieldDecorator = (options) =>
  ParsedField(parseAmount, { example: '5.00', ...options });

export function TextField(
  most: number,
  { blank = false, ...options }: FieldOptions & { blank?: boolean } = {},
): PropertyDecorator {
  return field(
    readWith(textParser(most, { optional: blank })),
    { type: String, maxLength: most },
    options,
  );
}

export function IntField(
  least: number,
  most: number,
  options?: FieldOptions,
): PropertyDecorator {
  return field(
    readWith(wholeNumberParser(least, most), { numbers: true }),
    { type: 'integer', minimum: least, maximum: most },
    options,
  );
}

const readBoolean: Reader = (given) => {
  if (given === true || given === 'true') return true;
  if (given === false || given === 'false') return false;
  return new Refused('Send true or false.');
};

export const BooleanField: FieldDecorator = (options) =>
  field(readBoolean, { type: Boolean }, options);

const readUuid: Reader = (given) =>
  isUuid(given) ? given.toLowerCase() : new Refused('Send an id in UUID form.');

export const UuidField: FieldDecorator = (options) =>
  field(readUuid, { type: String, format: 'uuid' }, options);

export function UuidListField(
  most: number,
  options?: FieldOptions,
): PropertyDecorator {
  return field(
    readList(readUuid, 0, most),
    { type: [String], format: 'uuid', maxItems: most },
    options,
  );
}

const readInstant: Reader = (given) =>
  isInstant(given)
    ? new Date(given).toISOString()
    : new Refused('Send a time with its zone, like 2027-12-25T18:30:00Z.');

export const InstantField: FieldDecorator = (options) =>
  field(readInstant, { type: String, format: 'date-time' }, options);

type Choices = readonly (string | number)[];

function readChoice(choices: Choices): Reader {
  return (given) =>
    choices.find((choice) => choice === given || String(choice) === given) ??
    new Refused(`Choose one of: ${choices.join(', ')}.`);
}

export function EnumField(
  choices: Choices,
  options?: FieldOptions,
): PropertyDecorator {
  return field(readChoice(choices), { enum: [...choices] }, options);
}

/** Several choices in a query string: `a,b`, or the parameter repeated. */
export function EnumListField(
  choices: Choices,
  options?: FieldOptions,
): PropertyDecorator {
  const read = readList(readChoice(choices), 1, LIMITS.pageRows);
  return field(
    (given) =>
      read(
        typeof given === 'string'
          ? given.split(',').map((part) => part.trim())
          : given,
      ),
    { type: String, description: `Comma-separated: ${choices.join(', ')}` },
    options,
  );
}

const readUploadUrl: Reader = (given) =>
  uploadIdOf(given)
    ? given
    : new Refused('Upload the photo first, and send the URL that comes back.');

export const UploadField: FieldDecorator = (options) =>
  field(
    readUploadUrl,
    { type: String, description: 'A URL from POST /uploads' },
    options,
  );

export const UploadListField: FieldDecorator = (options) =>
  field(
    readList(readUploadUrl, 0, LIMITS.photosPerRecord),
    {
      type: [String],
      maxItems: LIMITS.photosPerRecord,
      description: 'URLs from POST /uploads',
    },
    options,
  );

export function NestedListField(
  dto: () => Type<object>,
  { min = 0, max, ...options }: FieldOptions & { min?: number; max: number },
): PropertyDecorator {
  const readItem: Reader = (given) =>
    isObject(given)
      ? plainToInstance(dto(), given)
      : new Refused('Send a list of objects.');
  return applyDecorators(
    field(
      readList(readItem, min, max),
      { type: dto(), isArray: true, minItems: min, maxItems: max },
      options,
    ),
    ValidateNested(),
  );
}
