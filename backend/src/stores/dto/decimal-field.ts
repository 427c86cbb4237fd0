import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { Matches, ValidateIf } from 'class-validator';

interface DecimalOptions {
  message: string;
  example: string;
  optional?: boolean;
}

/** An exact decimal that is not money, sent as a string or a number and kept as a string. */
export function DecimalField(
  pattern: RegExp,
  { message, example, optional = false }: DecimalOptions,
): PropertyDecorator {
  return applyDecorators(
    ApiProperty({ type: String, required: !optional, example }),
    Transform(({ value }: { value: unknown }) =>
      typeof value === 'number' || typeof value === 'string'
        ? String(value).trim()
        : value,
    ),
    ValidateIf((_, value) => !optional || value !== undefined),
    Matches(pattern, { message }),
  );
}
