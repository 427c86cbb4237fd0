import type { MenuItem, Uuid } from '@food-delivery/domain';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { SearchField } from '@/components/ui/SearchField';
import { Row } from '@/components/ui/Stack';
import { LoadState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { useChangeItemMutation, useMenuQuery } from '@/store/queries/menu';
import { ItemFlags, ItemSummary } from './ItemSummary';
import { toMenuRows } from './menuRows';

/** The card sits in a scrolling page, where a list can't be virtualised. */
const ROWS_AT_A_TIME = 20;

type AdminMenuProps = { storeId: Uuid };

export function AdminMenu({ storeId }: AdminMenuProps) {
  const { common, menu: text } = useText();
  const { currentData: menu, error, refetch } = useMenuQuery(storeId);
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const rows = menu
    ? toMenuRows(menu, { search, soldOutOnly: false }).filter(
        (row) => row.kind === 'item' || row.itemCount > 0,
      )
    : [];

  return (
    <Card title={text.title}>
      {!menu && <LoadState error={error} onRetry={refetch} />}
      {menu && menu.items.length > ROWS_AT_A_TIME && (
        <SearchField label={text.search} onSearch={setSearch} />
      )}
      {menu && rows.length === 0 && (
        <Text variant="small">
          {search ? text.noMatchTitle : text.admin.empty}
        </Text>
      )}
      {rows.slice(0, shown).map((row) =>
        row.kind === 'category' ? (
          <Text key={row.key} variant="label" role="heading" aria-level={3}>
            {row.category.name}
          </Text>
        ) : (
          <Listing key={row.key} item={row.item} />
        ),
      )}
      {rows.length > shown && (
        <Button
          variant="secondary"
          label={common.showMore}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Card>
  );
}

type ListingProps = { item: MenuItem };

function Listing({ item }: ListingProps) {
  const text = useText().menu.admin;
  const offline = useOffline();
  const hidden = item.hidden_by_admin;
  const [changeItem] = useChangeItemMutation();
  const setHidden = useAction((hidden_by_admin: boolean) =>
    changeItem({ id: item.id, changes: { hidden_by_admin } }).unwrap(),
  );

  return (
    <Block>
      <Row>
        <ItemSummary item={item} />
        <Button
          variant="secondary"
          label={hidden ? text.unhide : text.hide}
          aria-label={(hidden ? text.unhideLabel : text.hideLabel)(item.name)}
          disabled={offline}
          busy={setHidden.busy}
          onPress={() => setHidden.run(!hidden)}
        />
      </Row>
      {item.description ? (
        <Text variant="small">{item.description}</Text>
      ) : null}
      <ItemFlags item={item} />
      <InlineError error={setHidden.error} onRetry={setHidden.retry} />
    </Block>
  );
}
