import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useText } from '@/hooks/useText';
import type { DateBounds } from './Calendar';
import { DateInput } from './DateInput';

type DateFieldProps<Values extends FieldValues> = DateBounds & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
};

export function DateField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: DateFieldProps<Values>) {
  const { common } = useText();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: common.input.required(0) },
  });
  return (
    <DateInput
      {...rest}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
