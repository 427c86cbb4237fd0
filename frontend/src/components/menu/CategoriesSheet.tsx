import type { Menu, MenuCategory, Uuid } from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Block } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import {
  useAddCategoryMutation,
  useOrderCategoriesMutation,
  useRemoveCategoryMutation,
  useRenameCategoryMutation,
} from '@/store/queries/menu';
import { colors, space } from '@/styles/tokens';
import { CategoryNameForm } from './CategoryNameForm';
import { itemsByCategory } from './menuRows';

type CategoriesSheetProps = {
  storeId: Uuid;
  menu: Menu;
  locked: boolean;
  onClose: () => void;
};

export function CategoriesSheet({
  storeId,
  menu,
  locked,
  onClose,
}: CategoriesSheetProps) {
  const words = useText().menu;
  const text = words.categories;
  const [renamingId, setRenamingId] = useState<Uuid | null>(null);
  const [addCategory] = useAddCategoryMutation();
  const [renameCategory] = useRenameCategoryMutation();
  const [orderCategories] = useOrderCategoriesMutation();
  const [removeCategory] = useRemoveCategoryMutation();
  const change = useAction((request: () => Promise<unknown>) => request());
  const disabled = locked || change.busy;
  const items = itemsByCategory(menu);

  function move({ id }: MenuCategory, to: number): unknown {
    const ids = menu.categories
      .map((other) => other.id)
      .filter((other) => other !== id);
    ids.splice(to, 0, id);
    return change.run(() =>
      orderCategories({ store_id: storeId, ids }).unwrap(),
    );
  }

  return (
    <Sheet open title={text.title} onClose={onClose}>
      <Text variant="small">{text.help}</Text>
      <InlineError error={change.error} onRetry={change.retry} />
      {menu.categories.map((category, index) => {
        const { id, name } = category;
        const count = items.get(id)?.length ?? 0;
        return id === renamingId ? (
          <Block key={id}>
            <CategoryNameForm
              name={name}
              locked={locked}
              onCancel={() => setRenamingId(null)}
              onSave={async (typed) => {
                await renameCategory({ id, name: typed }).unwrap();
                setRenamingId(null);
              }}
            />
          </Block>
        ) : (
          <Block key={id} style={styles.category}>
            <Column grow style={styles.words}>
              <Text variant="strong">{name}</Text>
              <Text variant="small">{words.itemCount(count)}</Text>
            </Column>
            {count === 0 && (
              <IconButton
                icon="trash"
                color={colors.error}
                label={text.remove(name)}
                disabled={disabled}
                onPress={() => change.run(() => removeCategory(id).unwrap())}
              />
            )}
            <IconButton
              icon="pencil"
              label={text.rename(name)}
              disabled={disabled}
              onPress={() => setRenamingId(id)}
            />
            <IconButton
              icon="arrow-up"
              label={text.moveUp(name)}
              disabled={disabled || index === 0}
              onPress={() => move(category, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={text.moveDown(name)}
              disabled={disabled || index === menu.categories.length - 1}
              onPress={() => move(category, index + 1)}
            />
          </Block>
        );
      })}
      <CategoryNameForm
        locked={locked}
        onSave={(name) => addCategory({ store_id: storeId, name }).unwrap()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
  words: { gap: 0 },
});
