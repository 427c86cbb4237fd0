import type { Menu } from '@food-delivery/domain';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { InlineError } from '@/components/ui/InlineError';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { space } from '@/styles/tokens';
import { CategoryHeading } from './CategoryHeading';
import { MenuItemRow } from './MenuItemRow';
import { toMenuRows } from './menuRows';
import { SoldOutSheet, type SoldOutTarget } from './SoldOutSheet';

type MenuListProps = {
  menu: Menu;
  locked: boolean;
  /** Why the menu could not be refreshed. */
  error: unknown;
  onRetry: () => unknown;
};

export function MenuList({ menu, locked, error, onRetry }: MenuListProps) {
  const text = useText().menu;
  const offline = useOffline();
  const [search, setSearch] = useState('');
  const [soldOutOnly, setSoldOutOnly] = useState(false);
  const [target, setTarget] = useState<SoldOutTarget | null>(null);
  const rows = useMemo(
    () => toMenuRows(menu, { search, soldOutOnly }),
    [menu, search, soldOutOnly],
  );
  const soldOutCount = menu.items.filter((item) => !item.available).length;

  return (
    <>
      <FlatList
        data={rows}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={7}
        contentContainerStyle={styles.content}
        renderItem={({ item: row }) =>
          row.kind === 'category' ? (
            <CategoryHeading row={row} locked={locked} onSellOut={setTarget} />
          ) : (
            <MenuItemRow
              item={row.item}
              last={row.last}
              locked={locked}
              onSellOut={setTarget}
            />
          )
        }
        ListHeaderComponent={
          <Column gap="sm">
            {!offline && <InlineError error={error} onRetry={onRetry} />}
            <SearchField label={text.search} onSearch={setSearch} />
            <ChoiceChips
              label={text.title}
              value={soldOutOnly}
              onChange={setSoldOutOnly}
              options={[
                {
                  value: false,
                  label: text.allItems,
                  count: menu.items.length,
                },
                { value: true, label: text.soldOutFilter, count: soldOutCount },
              ]}
            />
          </Column>
        }
        ListEmptyComponent={
          search ? (
            <EmptyState
              icon="search"
              title={text.noMatchTitle}
              message={text.noMatchBody}
            />
          ) : (
            <EmptyState icon="circle-check" title={text.nothingSoldOut} />
          )
        }
      />
      {target && (
        <SoldOutSheet
          target={target}
          locked={locked}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
