import type { MenuCategory } from '@food-delivery/domain';
import { useController, type Control } from 'react-hook-form';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { TextField } from '@/components/ui/TextField';
import { useText } from '@/hooks/useText';
import { NEW_CATEGORY, parseCategoryName, type ItemFields } from './itemFields';

type CategoryFieldProps = {
  control: Control<ItemFields>;
  categories: MenuCategory[];
};

export function CategoryField({ control, categories }: CategoryFieldProps) {
  const text = useText().menu;
  const { field, fieldState } = useController({
    control,
    name: 'category_id',
    rules: { required: text.editor.chooseCategory },
  });
  const first = categories.length === 0;

  return (
    <>
      {!first && (
        <ChoiceChips
          showLabel
          label={text.editor.category}
          options={[
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
            {
              value: NEW_CATEGORY,
              label: text.categories.newName,
              icon: 'plus',
            },
          ]}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
      {field.value === NEW_CATEGORY && (
        <TextField
          control={control}
          name="new_category"
          label={first ? text.editor.category : text.categories.name}
          hint={text.editor.newCategoryHelp(text.categories.general)}
          optional
          parser={parseCategoryName}
        />
      )}
    </>
  );
}
