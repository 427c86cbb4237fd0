import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { keptPhotos } from '@/services/chat/keptPhotos';
import { colors, radius } from '@/styles/tokens';

type DevicePhotoProps = { uri: string | undefined; size: number };

/** A photo that has not reached the server. */
export function DevicePhoto({ uri, size }: DevicePhotoProps) {
  const { chat } = useText();
  return (
    <View
      accessible
      role="img"
      aria-label={chat.photo}
      style={[styles.frame, { width: size, height: size }]}
    >
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

type QueuedPhotoProps = { clientId: string; size: number };

export function QueuedPhoto({ clientId, size }: QueuedPhotoProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    // One that can't be read stays an empty frame; the queue says why it was not sent.
    keptPhotos.read(clientId).then(
      (photo) => setUri(photo?.uri),
      () => undefined,
    );
  }, [clientId]);
  return <DevicePhoto uri={uri} size={size} />;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.block,
    backgroundColor: colors.chip,
  },
});
