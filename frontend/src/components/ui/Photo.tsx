import { Image } from 'expo-image';
import { useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useText } from '@/hooks/useText';
import { colors, radius } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

type PhotoProps = {
  url: string | null | undefined;
  /** Empty when the text beside it already says what it is. */
  label: string;
  /** The side of a square. */
  size?: number;
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
  /** Shown while there is no photo. */
  icon?: IconName;
  /** A tap shows the whole photo. */
  zoom?: boolean;
  /** A logo or a menu photo, which loads faster because it needs no token. */
  isPublic?: boolean;
};

export function Photo({
  url,
  label,
  size,
  style,
  fit = 'cover',
  icon = 'image',
  zoom,
  isPublic = false,
}: PhotoProps) {
  const { photo } = useText().common;
  const { source, failed, onError } = usePhotoSource(url, isPublic);
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);

  const picture = (
    <View
      {...(url && label
        ? {
            accessible: true,
            role: 'img',
            'aria-label': failed ? photo.unavailable(label) : label,
          }
        : { 'aria-hidden': true })}
      style={[
        styles.frame,
        size !== undefined && { width: size, height: size },
        style,
      ]}
    >
      {source && !failed ? (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit={fit}
          // Nothing private stays on the device after signing out.
          cachePolicy="memory"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={failed ? 'image-off' : icon}
          size={24}
          color={colors.muted}
        />
      )}
    </View>
  );

  if (!zoom || !url) return picture;
  return (
    <>
      <Touchable
        aria-label={photo.enlarge(label)}
        onPress={() => setEnlarged(true)}
      >
        {picture}
      </Touchable>
      <Sheet open={enlarged} title={label} onClose={() => setEnlarged(false)}>
        <Photo
          url={url}
          label={label}
          fit="contain"
          style={{ height: height * 0.65 }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.block,
    backgroundColor: colors.chip,
  },
});
