import type { Parser } from '@food-delivery/domain';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toFailure } from '@/services/failure';
import { useAction } from './useAction';

/** The clean form of text that its field has already checked. */
export function clean<Value>(parser: Parser<Value>, typed: string): Value {
  const parsed = parser(typed);
  if (!parsed.ok) throw new Error(`Unchecked input: ${parsed.problem}`);
  return parsed.value;
}

export type Submission = {
  submit: () => Promise<void>;
  busy: boolean;
  error: unknown;
};

/** Checks the form and saves it. The server's refusal of a field shows at that field; any other failure is `error`. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => unknown,
): Submission {
  const action = useAction(
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (thrown) {
        const refused = Object.entries(toFailure(thrown).fields ?? {});
        const placed = refused.filter(([name]) => name in values);
        placed.forEach(([name, message], index) =>
          form.setError(
            name as Path<Values>,
            { message },
            { shouldFocus: index === 0 },
          ),
        );
        if (placed.length === 0 || placed.length < refused.length) throw thrown;
      }
    }),
  );
  return { submit: () => action.run(), busy: action.busy, error: action.error };
}
