import type { AuditEntry } from '@food-delivery/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Block } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListHeading } from '@/components/ui/ListHeading';
import { PagedList } from '@/components/ui/PagedList';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIslandTime } from '@/hooks/useIslandTime';
import { pagesOf } from '@/hooks/pagesOf';
import { useText } from '@/hooks/useText';
import { useAuditLogInfiniteQuery } from '@/store/queries/accounts';

type AuditLogProps = { above: ReactNode };

export function AuditLog({ above }: AuditLogProps) {
  const words = useText().accounts.audit;
  const log = useAuditLogInfiniteQuery();

  return (
    <PagedList<AuditEntry>
      {...pagesOf(log)}
      keyOf={({ id }) => id}
      header={
        <>
          {above}
          <ListHeading title={words.title} />
        </>
      }
      empty={{
        icon: 'shield-check',
        title: words.empty,
        message: words.emptyMessage,
      }}
      renderItem={(entry) => <AuditRow entry={entry} />}
    />
  );
}

/** The page of the record that was changed, by the first word of the action. */
const PAGES: Partial<Record<string, string>> = {
  store: '/admin/vendors',
  order: '/admin/orders',
  dispute: '/admin/disputes',
};

type AuditRowProps = { entry: AuditEntry };

function AuditRow({ entry }: AuditRowProps) {
  const actions: Partial<Record<string, string>> =
    useText().accounts.audit.actions;
  const time = useIslandTime();
  const page = PAGES[entry.action.split('.')[0] ?? ''];
  const row = (
    <Block>
      <Row>
        <Column grow gap="xs">
          <Text variant="strong">{actions[entry.action] ?? entry.action}</Text>
          {entry.detail ? <Text>{entry.detail}</Text> : null}
          <Text variant="small">
            {entry.admin_name} · {time.dateTime(entry.created_at)}
          </Text>
        </Column>
        {page && <Icon name="chevron-right" />}
      </Row>
    </Block>
  );
  if (!page) return row;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`${page}/${entry.target_id}`)}
    >
      {row}
    </Touchable>
  );
}
