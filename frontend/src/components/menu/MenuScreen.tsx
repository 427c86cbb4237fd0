import type { Store } from '@food-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { EmptyState, LoadState } from '@/components/ui/States';
import { useCurrentStore } from '@/hooks/useAccount';
import { useMenuLocked } from '@/hooks/useMenuLocked';
import { useText } from '@/hooks/useText';
import { useMenuQuery } from '@/store/queries/menu';
import { CategoriesSheet } from './CategoriesSheet';
import { MenuList } from './MenuList';

export function MenuScreen() {
  const store = useCurrentStore();
  return store ? <StoreMenu key={store.id} store={store} /> : null;
}

type StoreMenuProps = { store: Store };

function StoreMenu({ store }: StoreMenuProps) {
  const text = useText().menu;
  const { data: menu, error, refetch } = useMenuQuery(store.id);
  const locked = useMenuLocked(store);
  const [editingCategories, setEditingCategories] = useState(false);

  return (
    <Screen
      title={text.title}
      scroll={false}
      footer={
        menu && (
          <Row wrap>
            <Button
              grow
              variant="secondary"
              label={text.categories.title}
              disabled={locked}
              onPress={() => setEditingCategories(true)}
            />
            <Button
              grow
              icon="plus"
              label={text.addItem}
              disabled={locked}
              onPress={() => router.push('/vendor/menu/new')}
            />
          </Row>
        )
      }
    >
      {store.status === 'suspended' && (
        <Banner tone="waiting" icon="lock" message={text.lockedSuspended} />
      )}
      {!menu ? (
        <LoadState error={error} onRetry={refetch} />
      ) : menu.items.length === 0 ? (
        <EmptyState
          icon="utensils"
          title={text.emptyTitle}
          message={text.emptyBody}
        />
      ) : (
        <MenuList menu={menu} locked={locked} error={error} onRetry={refetch} />
      )}
      {menu && editingCategories && (
        <CategoriesSheet
          onClose={() => setEditingCategories(false)}
          storeId={store.id}
          menu={menu}
          locked={locked}
        />
      )}
    </Screen>
  );
}
