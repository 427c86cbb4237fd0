import { useDrawerStatus } from '@react-navigation/drawer';
import { DrawerActions } from '@react-navigation/native';
import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HeaderContext } from '@/components/ui/Header';
import { useText } from '@/hooks/useText';
import { colors, layout } from '@/styles/tokens';
import { DrawerPanel, type DrawerPanelProps } from './DrawerPanel';

type AppDrawerProps = Omit<DrawerPanelProps, 'onDone' | 'docked'> & {
  subtitle: string | null;
};

/** Its one screen is the role's stack, so that every page has the drawer and a real Back. */
export function AppDrawer({ subtitle, ...panel }: AppDrawerProps) {
  const { common } = useText();
  const docked = useWindowDimensions().width >= layout.wide + layout.drawer;

  return (
    <Drawer
      screenOptions={{
        headerShown: false,
        drawerType: docked ? 'permanent' : 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: common.close,
        // The edge swipe belongs to Back.
        swipeEdgeWidth: 0,
      }}
      drawerContent={({ navigation }) => (
        <DrawerPanel
          {...panel}
          docked={docked}
          onDone={() => navigation.closeDrawer()}
        />
      )}
      screenLayout={({ navigation, children }) => (
        <HeaderContext
          value={{
            subtitle,
            openDrawer: docked
              ? undefined
              : () => navigation.dispatch(DrawerActions.openDrawer()),
          }}
        >
          <Underneath docked={docked}>{children}</Underneath>
        </HeaderContext>
      )}
    />
  );
}

type UnderneathProps = { docked: boolean; children: ReactNode };

/** Keeps a browser's keyboard focus out of the page while the drawer covers it. */
function Underneath({ docked, children }: UnderneathProps) {
  const inert = useDrawerStatus() === 'open' && !docked;
  return (
    <View {...{ inert }} style={styles.page}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  drawer: {
    width: layout.drawer,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.drawer,
  },
});
