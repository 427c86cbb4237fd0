import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { colors, layout, space } from '@/styles/tokens';
import { Banner } from './Banner';
import { Header } from './Header';
import { Column } from './Stack';

const WIDTHS = { form: layout.form, page: layout.page, full: '100%' } as const;

type ScreenProps = {
  title: string;
  /** Replaces the store's state under the title. */
  subtitle?: string;
  /** Shows Back in place of the menu button; where it leads when the screen was opened by a link. */
  back?: Href;
  action?: ReactNode;
  /** False for a screen that holds a list or does its own scrolling. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function Screen({
  scroll = true,
  width = 'page',
  footer,
  children,
  ...header
}: ScreenProps) {
  const { common } = useText();
  const offline = useOffline();
  const column = [styles.column, { maxWidth: WIDTHS[width] }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.fill}>
        <Column gap="sm" style={styles.top}>
          <Header {...header} />
          {offline && (
            <Banner
              tone="waiting"
              icon="wifi-off"
              message={common.connection.offlineBanner}
            />
          )}
        </Column>
        <View role="main" style={styles.fill}>
          {scroll ? (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <Column style={[column, styles.scrolled]}>{children}</Column>
            </ScrollView>
          ) : (
            <Column style={[column, styles.fill]}>{children}</Column>
          )}
          {footer ? (
            <View style={styles.footer}>
              <Column gap="sm" style={column}>
                {footer}
              </Column>
            </View>
          ) : null}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  top: { margin: space.md },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md },
  scrolled: { paddingBottom: space.xl },
  footer: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
});
