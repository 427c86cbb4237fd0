import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { space } from '@/styles/tokens';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Column } from './Stack';
import { EmptyState, LoadState, type EmptyStateProps } from './States';

type PagedListProps<Item> = {
  /** Undefined until a first page has loaded. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  empty: EmptyStateProps;
  loading?: boolean;
  error?: unknown;
  onRetry?: () => unknown;
  /** Given only while there is another page. */
  onMore?: () => unknown;
  loadingMore?: boolean;
  /** Filters and the like, which scroll away with the list. */
  header?: ReactNode;
  footer?: ReactNode;
};

export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  loading,
  error,
  onRetry,
  onMore,
  loadingMore,
  header,
  footer,
}: PagedListProps<Item>) {
  const { common } = useText();
  const hasRows = Boolean(items?.length);
  // "Nothing here" is said only when the server has said so.
  const unknown = !items || loading || Boolean(error);
  const staleError = hasRows && Boolean(error);

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() => {
        if (hasRows && !loadingMore && !error) onMore?.();
      }}
      ListHeaderComponent={
        header || staleError ? (
          <Column>
            {header}
            {staleError && <InlineError error={error} onRetry={onRetry} />}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        unknown ? (
          <LoadState error={error} onRetry={onRetry} />
        ) : (
          <EmptyState {...empty} />
        )
      }
      ListFooterComponent={
        <Column>
          {hasRows && onMore && (
            <Button
              variant="secondary"
              label={common.showMore}
              busy={loadingMore}
              onPress={onMore}
            />
          )}
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
