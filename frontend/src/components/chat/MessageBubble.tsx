import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppState';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useFromServerNow } from '@/hooks/useServerNow';
import { useText } from '@/hooks/useText';
import { senderName } from '@/locales/senderName';
import { messageDiscarded, messageRetried } from '@/store/chatQueueSlice';
import type { ChatLine } from '@/store/conversation';
import { colors, radius, space, tones } from '@/styles/tokens';
import { QueuedPhoto } from './DevicePhoto';

const PHOTO_SIZE = 200;

type MessageBubbleProps = { line: ChatLine };

export function MessageBubble({ line }: MessageBubbleProps) {
  const { chat } = useText();
  const time = useIslandTime();
  const readerId = useProfile()?.id;
  const when = useFromServerNow((now) => time.when(line.at, now));

  const { body, photo_url, client_id } = line.message;
  const author =
    line.state === 'stored' && line.message.sender_id !== readerId
      ? senderName(line.message, chat)
      : null;
  const unsent = line.state === 'unsent' ? line.message : null;
  const refusal = unsent?.refusal;
  const filled = author === null && refusal === undefined;
  const quiet = filled ? colors.white : colors.muted;

  return (
    <Column
      gap="xs"
      testID="message"
      style={author === null ? styles.ownSide : styles.otherSide}
    >
      <Column
        gap="xs"
        style={[
          styles.bubble,
          author === null ? styles.own : styles.other,
          refusal !== undefined && styles.refused,
        ]}
      >
        {author !== null && (
          <Text variant="strong" color={colors.primary}>
            {author}
          </Text>
        )}
        {unsent?.has_photo ? (
          <QueuedPhoto clientId={client_id} size={PHOTO_SIZE} />
        ) : (
          photo_url && (
            <Photo zoom url={photo_url} label={chat.photo} size={PHOTO_SIZE} />
          )
        )}
        {body !== '' && (
          <Text selectable color={filled ? colors.white : undefined}>
            {body}
          </Text>
        )}
        <Row gap="xs" style={styles.foot}>
          <Text variant="small" color={quiet} style={styles.time}>
            {when}
          </Text>
          {filled && (
            <Row
              accessible
              role="img"
              aria-label={unsent ? chat.sending : chat.sent}
            >
              <Icon name={unsent ? 'clock' : 'check'} size={15} color={quiet} />
            </Row>
          )}
        </Row>
      </Column>
      {refusal !== undefined && (
        <Refusal clientId={client_id} reason={refusal} />
      )}
    </Column>
  );
}

type RefusalProps = { clientId: string; reason: string };

function Refusal({ clientId, reason }: RefusalProps) {
  const { chat, common } = useText();
  const dispatch = useAppDispatch();
  return (
    <>
      <Row role="alert" gap="xs">
        <Icon name="circle-alert" size={16} color={colors.error} />
        <Text variant="small" color={colors.error}>
          {chat.notSent(reason)}
        </Text>
      </Row>
      <Row wrap>
        <Button
          variant="quiet"
          label={common.delete}
          onPress={() => dispatch(messageDiscarded(clientId))}
        />
        <Button
          variant="secondary"
          label={common.retry}
          onPress={() => dispatch(messageRetried(clientId))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  ownSide: { alignItems: 'flex-end' },
  otherSide: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.header,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: space.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  other: {
    borderBottomLeftRadius: space.xs,
    borderColor: colors.cardBorder,
    backgroundColor: colors.white,
  },
  refused: { borderColor: colors.error, backgroundColor: tones.error.fill },
  foot: { alignSelf: 'flex-end' },
  time: { fontSize: 12, lineHeight: 16 },
});
