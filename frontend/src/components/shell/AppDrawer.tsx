import { DrawerActions } from '@react-navigation/native';
import { Drawer } from 'expo-router/drawer';
import { StyleSheet, useWindowDimensions } from 'react-native';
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
          {children}
        </HeaderContext>
      )}
    />
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: layout.drawer,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.drawer,
  },
});
