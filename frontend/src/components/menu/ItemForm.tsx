import {
  LIMITS,
  parsePrice,
  type MenuCategory,
  type MenuItem,
  type Store,
  type Uuid,
} from '@food-delivery/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { PhotoField } from '@/components/ui/PhotoField';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useMenuLocked } from '@/hooks/useMenuLocked';
import { useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import {
  useAddCategoryMutation,
  useAddItemMutation,
  useChangeItemMutation,
} from '@/store/queries/menu';
import { CategoryField } from './CategoryField';
import { DeleteItemButton } from './DeleteItemButton';
import {
  cleanValues,
  editedValues,
  fieldsOf,
  NEW_CATEGORY,
  parseDescription,
  parseItemName,
} from './itemFields';
import { ItemFlags } from './ItemSummary';

type ItemFormProps = {
  store: Store;
  categories: MenuCategory[];
  /** Absent for a new item. */
  item?: MenuItem;
};

function defaultCategory([only, other]: MenuCategory[]): Uuid {
  if (!only) return NEW_CATEGORY;
  return other ? '' : only.id;
}

export function ItemForm({ store, categories, item }: ItemFormProps) {
  const { common, menu } = useText();
  const text = menu.editor;
  const locked = useMenuLocked(store);
  const [uploading, setUploading] = useState(false);
  const [finished, setFinished] = useState(false);
  const [addCategory] = useAddCategoryMutation();
  const [addItem] = useAddItemMutation();
  const [changeItem] = useChangeItemMutation();
  // Untouched fields follow changes made on other devices.
  const form = useForm({
    values: fieldsOf(item, defaultCategory(categories)),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { dirtyFields } = form.formState;

  /** Finding it first keeps a Retry from adding the category twice. */
  async function categoryNamed(name: string): Promise<MenuCategory> {
    const known = categories.find(
      (category) => category.name.toLowerCase() === name.toLowerCase(),
    );
    return known ?? addCategory({ store_id: store.id, name }).unwrap();
  }

  const save = useSubmit(form, async (fields) => {
    const values = cleanValues(fields);
    if (values.category_id === NEW_CATEGORY) {
      values.category_id = (
        await categoryNamed(
          fields.new_category.trim() || menu.categories.general,
        )
      ).id;
    }
    await (
      item
        ? changeItem({
            id: item.id,
            changes: editedValues(values, dirtyFields),
          })
        : addItem({ ...values, store_id: store.id })
    ).unwrap();
    showToast(common.saved);
    setFinished(true);
  });

  // After a render, so that the guard has already stood down.
  useEffect(() => {
    if (finished) router.dismissTo('/vendor/menu');
  }, [finished]);

  return (
    <Screen
      title={item ? text.editTitle : text.newTitle}
      back="/vendor/menu"
      width="form"
      footer={
        <>
          <InlineError error={save.error} onRetry={save.submit} />
          <Row wrap>
            {item && <DeleteItemButton item={item} disabled={locked} />}
            <Button
              grow
              label={common.save}
              busy={save.busy}
              disabled={locked || uploading}
              onPress={save.submit}
            />
          </Row>
        </>
      }
    >
      {store.status === 'suspended' && (
        <Banner tone="waiting" icon="lock" message={menu.lockedSuspended} />
      )}
      {item?.hidden_by_admin && (
        <Banner tone="neutral" icon="eye-off" message={text.hiddenHelp} />
      )}
      <Card>
        <TextField
          control={control}
          name="name"
          label={text.name}
          parser={parseItemName}
          counter={LIMITS.itemName}
        />
        <TextField
          control={control}
          name="description"
          label={text.description}
          parser={parseDescription}
          counter={LIMITS.itemDescription}
          optional
          multiline
        />
        <TextField
          control={control}
          name="price"
          label={text.price}
          parser={parsePrice}
          kind="money"
        />
        <CategoryField control={control} categories={categories} />
        <Controller
          control={control}
          name="photo_url"
          render={({ field, fieldState }) => (
            <PhotoField
              label={text.photo}
              purpose="menu_item"
              optional
              urls={field.value ? [field.value] : []}
              onChange={([url]) => field.onChange(url ?? null)}
              onBusy={setUploading}
              disabled={locked}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="available"
          render={({ field }) => (
            <SwitchRow
              label={text.available}
              hint={field.value ? text.availableHelp : undefined}
              value={field.value}
              onChange={field.onChange}
              disabled={locked}
            />
          )}
        />
        {item && !dirtyFields.available && <ItemFlags item={item} />}
      </Card>
      <DiscardGuard when={!finished && Object.keys(dirtyFields).length > 0} />
    </Screen>
  );
}
