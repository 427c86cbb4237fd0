import type { ChatThread } from '@food-delivery/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { threadPath } from '@/constants/chatPaths';
import { useProfile } from '@/hooks/useAccount';
import { useAppSelector } from '@/hooks/useAppState';
import { useIslandTime } from '@/hooks/useIslandTime';
import { unreadIn } from '@/hooks/useMarkRead';
import { useFromServerNow } from '@/hooks/useServerNow';
import { useText } from '@/hooks/useText';
import { selectUnsent } from '@/store/chatQueueSlice';
import { colors, radius, space } from '@/styles/tokens';
import { threadNames } from './threadNames';

type ThreadRowProps = { thread: ChatThread };

export function ThreadRow({ thread }: ThreadRowProps) {
  const { chat } = useText();
  const time = useIslandTime();
  const profile = useProfile();
  const when = useFromServerNow((now) =>
    time.when(thread.last_message_at, now),
  );
  const unsent = useAppSelector(selectUnsent).filter(
    ({ thread_id }) => thread_id === thread.id,
  );

  const { title, detail } = threadNames(thread, profile?.role, chat);
  const unread = unreadIn(thread, profile?.role);
  const last = thread.last_message;
  const said = last ? last.body || chat.photo : chat.noMessages;
  const icon: IconName = thread.customer_id
    ? 'user'
    : profile?.role === 'admin'
      ? 'store'
      : 'life-buoy';

  return (
    <Card
      testID={`thread-${thread.id}`}
      onPress={() => router.push(threadPath(profile?.role, thread.id))}
    >
      <Row gap="md" style={styles.row}>
        <View style={styles.disc}>
          <Icon name={icon} size={22} color={colors.primary} />
        </View>
        <Column grow gap="xs">
          <Row spread>
            <Text variant="strong" color={colors.heading} numberOfLines={1}>
              {title}
            </Text>
            <Text variant="small" style={styles.when}>
              {when}
            </Text>
          </Row>
          <Text variant="small" numberOfLines={1}>
            {detail}
          </Text>
          <Row spread>
            <Text
              variant={unread > 0 ? 'strong' : 'body'}
              color={last ? undefined : colors.muted}
              numberOfLines={2}
            >
              {last && last.sender_id === profile?.id ? chat.you(said) : said}
            </Text>
            {unread > 0 && (
              <View
                accessible
                role="img"
                aria-label={chat.unread(unread)}
                style={styles.count}
              >
                <Text variant="strong" color={colors.white} align="center">
                  {unread}
                </Text>
              </View>
            )}
          </Row>
          {unsent.some(({ refusal }) => refusal !== undefined) ? (
            <Badge tone="error" label={chat.someNotSent} />
          ) : (
            unsent.length > 0 && (
              <Badge
                tone="waiting"
                icon="clock"
                label={chat.waiting(unsent.length)}
              />
            )
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  disc: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.chip,
  },
  when: { flexShrink: 0 },
  count: {
    minWidth: 26,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
