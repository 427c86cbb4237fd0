import type { MenuItem } from '@food-delivery/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { useChangeItemMutation } from '@/store/queries/menu';
import { colors, layout, radius, space } from '@/styles/tokens';
import { ItemFlags, ItemSummary } from './ItemSummary';
import type { SoldOutTarget } from './SoldOutSheet';

type MenuItemRowProps = {
  item: MenuItem;
  /** The last row closes its category's card. */
  last: boolean;
  locked: boolean;
  onSellOut: (target: SoldOutTarget) => void;
};

export const MenuItemRow = memo(function MenuItemRow({
  item,
  last,
  locked,
  onSellOut,
}: MenuItemRowProps) {
  const text = useText().menu;
  const [changeItem] = useChangeItemMutation();
  const turnOn = useAction(() =>
    changeItem({ id: item.id, changes: { available: true } }).unwrap(),
  );
  const sellOut = (): void => {
    turnOn.reset();
    onSellOut({ ...item, kind: 'item' });
  };

  return (
    <Column gap="xs" style={[styles.row, last && styles.last]}>
      <Row gap="xs">
        <Touchable
          style={styles.summary}
          onPress={() => router.push(`/vendor/menu/${item.id}`)}
        >
          <ItemSummary item={item} />
        </Touchable>
        {!item.available && (
          <IconButton
            icon="timer"
            label={text.soldOut.change(item.name)}
            disabled={locked}
            onPress={sellOut}
          />
        )}
        <Toggle
          label={text.itemAvailable(item.name)}
          value={item.available}
          disabled={locked || turnOn.busy}
          onChange={item.available ? sellOut : () => turnOn.run()}
        />
      </Row>
      <ItemFlags item={item} />
      {!item.available && (
        <InlineError error={turnOn.error} onRetry={turnOn.retry} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  summary: { flex: 1, minHeight: layout.touch, flexDirection: 'row' },
});
