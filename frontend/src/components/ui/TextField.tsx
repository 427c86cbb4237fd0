import { wordRefusal, type Parser } from '@food-delivery/domain';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useText } from '@/hooks/useText';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues> = Omit<
  InputProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The form keeps what was typed; `clean` gives the parsed value on saving. */
  parser?: Parser<unknown>;
};

export function TextField<Values extends FieldValues>({
  control,
  name,
  parser,
  ...rest
}: TextFieldProps<Values>) {
  const { common } = useText();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (typed: string) => {
        if (!parser || (rest.optional && typed.trim() === '')) return true;
        const parsed = parser(typed);
        return parsed.ok || wordRefusal(parsed, common.input);
      },
    },
  });
  return (
    <Input
      {...rest}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={(event) => {
        field.onBlur();
        rest.onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}
