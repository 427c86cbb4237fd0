import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { colors, floatingShadow, radius, space } from '@/styles/tokens';
import { LanguageChips } from './LanguageChips';

type DoorwayProps = {
  icon?: IconName;
  title?: string;
  message?: string;
  children: ReactNode;
};

/** The frame of the screens outside the drawer: one centred card. */
export function Doorway({
  icon = 'bell-ring',
  title,
  message,
  children,
}: DoorwayProps) {
  const { common } = useText();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
        >
          <Column role="main" gap="xl" style={styles.column}>
            <Column gap="sm" style={styles.middle}>
              <View style={styles.mark}>
                <Icon name={icon} size={34} color={colors.white} />
              </View>
              <Text
                variant="title"
                role="heading"
                aria-level={1}
                align="center"
              >
                {title ?? common.appName}
              </Text>
              {message ? (
                <Text color={colors.muted} align="center">
                  {message}
                </Text>
              ) : null}
            </Column>
            <Card style={styles.card}>{children}</Card>
            <View style={styles.middle}>
              <LanguageChips />
            </View>
          </Column>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  middle: { alignItems: 'center' },
  mark: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  card: { gap: space.lg, boxShadow: floatingShadow },
});
