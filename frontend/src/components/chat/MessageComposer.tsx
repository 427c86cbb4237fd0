import {
  LIMITS,
  parseMessageBody,
  wordRefusal,
  type Uuid,
} from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Input } from '@/components/ui/Input';
import { PhotoSourceSheet } from '@/components/ui/PhotoSourceSheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { usePhotoChoice } from '@/hooks/usePhotoUpload';
import { useText } from '@/hooks/useText';
import type { PickedPhoto } from '@/services/photoPicker';
import { sendMessage } from '@/store/conversation';
import { layout } from '@/styles/tokens';
import { DevicePhoto } from './DevicePhoto';
import { useComposerField } from './useComposerField';

type MessageComposerProps = { threadId: Uuid };

export function MessageComposer({ threadId }: MessageComposerProps) {
  const { chat, common } = useText();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [typed, setTyped] = useState('');
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const choice = usePhotoChoice(setPhoto);

  const body = parseMessageBody(typed);
  const written = typed.trim() !== '' || photo !== null;
  const sending = useAction(async () => {
    if (!body.ok || !written) return;
    await dispatch(sendMessage(threadId, body.value, photo));
    setTyped((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
    setPhoto(null);
  });
  const field = useComposerField(typed, sending.run);

  return (
    <>
      {offline && <Text variant="small">{chat.offlineHint}</Text>}
      <InlineError error={choice.error} />
      <InlineError error={sending.error} onRetry={sending.retry} />
      {photo && (
        <Row>
          <DevicePhoto uri={photo.uri} size={64} />
          <IconButton
            icon="trash"
            label={common.photo.remove(chat.photo)}
            onPress={() => setPhoto(null)}
          />
        </Row>
      )}
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="camera"
          label={common.photo.add}
          onPress={choice.choose}
        />
        <Column grow>
          <Input
            {...field}
            hideLabel
            multiline
            label={chat.message}
            placeholder={chat.message}
            value={typed}
            onChangeText={setTyped}
            error={body.ok ? undefined : wordRefusal(body, common.input)}
            counter={body.ok ? undefined : LIMITS.messageBody}
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="primary"
          icon="send"
          label={chat.send}
          disabled={!written || !body.ok}
          onPress={sending.run}
        />
      </Row>
      <PhotoSourceSheet upload={choice} />
      <DiscardGuard when={written} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  input: { minHeight: layout.touch, maxHeight: 132 },
});
