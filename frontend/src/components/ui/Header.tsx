import { router, type Href } from 'expo-router';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import {
  colors,
  floatingShadow,
  layout,
  radius,
  space,
  tones,
} from '@/styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

type HeaderDefaults = {
  subtitle?: string | null;
  /** Absent where the drawer stays open, or there is none. */
  openDrawer?: () => void;
};

/** What the navigator around a screen lends to its header. */
export const HeaderContext = createContext<HeaderDefaults>({});

type HeaderProps = {
  title: string;
  subtitle?: string;
  back?: Href;
  action?: ReactNode;
};

export function Header({ title, subtitle, back, action }: HeaderProps) {
  const { common } = useText();
  const defaults = useContext(HeaderContext);
  const line = subtitle ?? defaults.subtitle;

  return (
    <Row role="banner" style={styles.header}>
      {back ? (
        <IconButton
          variant="primary"
          icon="arrow-left"
          label={common.back}
          onPress={() =>
            router.canGoBack() ? router.back() : router.replace(back)
          }
        />
      ) : (
        defaults.openDrawer && (
          <IconButton
            variant="primary"
            icon="menu"
            label={common.navigation.open}
            onPress={defaults.openDrawer}
          />
        )
      )}
      <View style={styles.titles}>
        <Text variant="section" role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
        {line ? (
          <Text variant="small" numberOfLines={2}>
            {line}
          </Text>
        ) : null}
      </View>
      {action}
      <ConnectionDot />
    </Row>
  );
}

/** Each state has a shape of its own as well as a colour. */
function ConnectionDot() {
  const { common } = useText();
  const status = useConnectionStatus();
  return (
    <View
      accessible
      role="img"
      aria-label={common.connection[status]}
      style={styles.status}
    >
      {status === 'offline' ? (
        <Icon name="wifi-off" color={colors.error} />
      ) : (
        <View style={[styles.dot, styles[status]]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: layout.header,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.header,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  titles: { flex: 1, paddingLeft: space.xs },
  status: { width: 24, alignItems: 'center' },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  live: { backgroundColor: tones.good.text },
  connecting: { borderWidth: 2, borderColor: tones.waiting.text },
});
