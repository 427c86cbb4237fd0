import { field, Refused, type FieldOptions } from '../../input/field';

/** An exact decimal that is not money, sent as a string or a number and kept as a string. */
export function DecimalField(
  pattern: RegExp,
  { message, ...options }: FieldOptions & { message: string },
): PropertyDecorator {
  return field(
    (given) => {
      const figure = typeof given === 'number' ? String(given) : given;
      return typeof figure === 'string' && pattern.test(figure)
        ? figure
        : new Refused(message);
    },
    { type: String },
    options,
  );
}
