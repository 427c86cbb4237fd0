import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFailureText } from '@/hooks/useFailureText';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { colors, radius, space } from '@/styles/tokens';
import type { BannerAction } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export function LoadingState() {
  const { common } = useText();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={common.loading}
      />
    </View>
  );
}

export type EmptyStateProps = {
  icon?: IconName;
  title: string;
  message?: string;
  action?: BannerAction;
};

export function EmptyState({
  icon = 'inbox',
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Column style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} color={colors.primary} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color={colors.muted} align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

type LoadStateProps = { error?: unknown; onRetry?: () => unknown };

/** Stands in for something that has not loaded, and says why. */
export function LoadState({ error, onRetry }: LoadStateProps) {
  const { common } = useText();
  const describe = useFailureText();
  const offline = useOffline();
  const retry = onRetry && { label: common.retry, onPress: onRetry };

  if (offline) {
    return (
      <EmptyState
        icon="wifi-off"
        title={common.connection.offlineTitle}
        message={common.connection.offlineMessage}
        action={retry}
      />
    );
  }
  if (!error) return <LoadingState />;
  return (
    <View role="alert">
      <EmptyState
        icon="circle-alert"
        title={common.failure.notLoaded}
        message={describe(error)}
        action={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 36,
  },
  disc: {
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.drawerActive,
  },
  words: { maxWidth: 380 },
});
