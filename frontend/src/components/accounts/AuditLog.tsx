import type { AuditEntry } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Block } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { pagesOf } from '@/hooks/pagesOf';
import { useText } from '@/hooks/useText';
import { useAuditLogInfiniteQuery } from '@/store/queries/accounts';
import { space } from '@/styles/tokens';

type AuditLogProps = { above: ReactNode };

export function AuditLog({ above }: AuditLogProps) {
  const words = useText().accounts.audit;
  const actions: Partial<Record<string, string>> = words.actions;
  const time = useIslandTime();
  const log = useAuditLogInfiniteQuery();

  return (
    <PagedList<AuditEntry>
      {...pagesOf(log)}
      keyOf={({ id }) => id}
      header={
        <>
          {above}
          <Text
            variant="section"
            role="heading"
            aria-level={2}
            style={styles.heading}
          >
            {words.title}
          </Text>
        </>
      }
      empty={{
        icon: 'shield-check',
        title: words.empty,
        message: words.emptyMessage,
      }}
      renderItem={(entry) => (
        <Block>
          <Text variant="strong">{actions[entry.action] ?? entry.action}</Text>
          {entry.detail ? <Text>{entry.detail}</Text> : null}
          <Text variant="small">
            {entry.admin_name} · {time.dateTime(entry.created_at)}
          </Text>
        </Block>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md, paddingHorizontal: space.md },
});
