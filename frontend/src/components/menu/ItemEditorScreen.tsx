import { router, useLocalSearchParams } from 'expo-router';
import { skipToken } from '@reduxjs/toolkit/query';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, LoadState } from '@/components/ui/States';
import { useCurrentStore } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { useMenuQuery } from '@/store/queries/menu';
import { ItemForm } from './ItemForm';

export function ItemEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const text = useText().menu.editor;
  const store = useCurrentStore();
  const {
    currentData: menu,
    error,
    isFetching,
    refetch,
  } = useMenuQuery(store?.id ?? skipToken);
  const item = menu?.items.find((candidate) => candidate.id === id);

  if (store && menu && (item || id === 'new')) {
    return (
      <ItemForm
        key={`${store.id}/${id}`}
        store={store}
        categories={menu.categories}
        item={item}
      />
    );
  }
  return (
    <Screen
      title={id === 'new' ? text.newTitle : text.editTitle}
      back="/vendor/menu"
    >
      {menu && !isFetching && !error ? (
        <EmptyState
          icon="utensils"
          title={text.goneTitle}
          action={{
            label: text.backToMenu,
            onPress: () => router.dismissTo('/vendor/menu'),
          }}
        />
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
