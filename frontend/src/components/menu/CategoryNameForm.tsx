import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { parseCategoryName } from './itemFields';

type CategoryNameFormProps = {
  /** The present name when renaming; without it the form adds a category. */
  name?: string;
  locked: boolean;
  onSave: (name: string) => Promise<unknown>;
  onCancel?: () => void;
};

export function CategoryNameForm({
  name,
  locked,
  onSave,
  onCancel,
}: CategoryNameFormProps) {
  const { common, menu } = useText();
  const text = menu.categories;
  const renaming = name !== undefined;
  const form = useForm({ defaultValues: { name: name ?? '' } });
  const save = useSubmit(form, async (values) => {
    await onSave(clean(parseCategoryName, values.name));
    form.reset();
  });

  return (
    <Column gap="sm">
      <TextField
        control={form.control}
        name="name"
        label={renaming ? text.name : text.newName}
        parser={parseCategoryName}
        autoFocus={renaming}
        editable={!locked}
        onSubmitEditing={() => void save.submit()}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Row wrap>
        {onCancel && (
          <Button
            grow
            variant="secondary"
            label={common.cancel}
            onPress={onCancel}
          />
        )}
        <Button
          grow
          label={renaming ? common.save : text.add}
          busy={save.busy}
          disabled={locked}
          onPress={save.submit}
        />
      </Row>
    </Column>
  );
}
