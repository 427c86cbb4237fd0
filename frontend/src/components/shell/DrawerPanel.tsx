import { useDrawerStatus } from '@react-navigation/drawer';
import { router, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/hooks/useText';
import { useUnreadTotal } from '@/hooks/useUnreadTotal';
import { colors, layout, radius, space } from '@/styles/tokens';
import { leadsTo, type Destination, type Destinations } from './destinations';
import { LanguageChips } from './LanguageChips';

export type DrawerPanelProps = {
  caption: string;
  destinations: Destinations;
  /** Shown above the destinations. */
  renderLead?: (onDone: () => void) => ReactNode;
  docked: boolean;
  onDone: () => void;
};

export function DrawerPanel({
  caption,
  destinations,
  renderLead,
  docked,
  onDone,
}: DrawerPanelProps) {
  const { common } = useText();
  const pathname = usePathname();
  const unread = useUnreadTotal();
  const open = useDrawerStatus() === 'open';
  const [home] = destinations;

  // Home stays underneath, so that Back leads there and not through every section visited.
  const go = ({ path }: Destination): void => {
    onDone();
    if (path === pathname) return;
    // In one step with closing the drawer, a browser's history would record no new page.
    setTimeout(() => {
      // One action, or a second would go ahead while the first waits on "Discard your changes?".
      if (pathname === home.path) router.push(path);
      else router.dismissTo(path);
    });
  };

  return (
    // A closed drawer is only off the screen, where the keyboard would still reach it.
    <SafeAreaView
      edges={['top', 'bottom', 'left']}
      style={[styles.panel, !docked && !open && styles.closed]}
    >
      {open && !docked && <StatusBar style="light" />}
      <ScrollView
        role="navigation"
        aria-label={common.navigation.label}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Text variant="section" color={colors.white}>
            {common.appName}
          </Text>
          <Text variant="small" color={colors.drawerActive} numberOfLines={1}>
            {caption}
          </Text>
        </View>
        {renderLead?.(onDone)}
        <Column style={styles.entries}>
          {destinations.map((destination) => (
            <Entry
              key={destination.path}
              destination={destination}
              active={leadsTo(destination, pathname)}
              unread={destination.showsUnread ? unread : 0}
              onPress={() => go(destination)}
            />
          ))}
        </Column>
        <LanguageChips onDark />
      </ScrollView>
    </SafeAreaView>
  );
}

type EntryProps = {
  destination: Destination;
  active: boolean;
  unread: number;
  onPress: () => void;
};

function Entry({ destination, active, unread, onPress }: EntryProps) {
  const { navigation } = useText().common;
  const label = navigation[destination.label];
  const ink = active ? colors.heading : colors.white;
  return (
    <Touchable
      role="link"
      aria-label={unread > 0 ? `${label}, ${navigation.unread(unread)}` : label}
      aria-current={active ? 'page' : undefined}
      onPress={onPress}
      style={[styles.entry, active && styles.active]}
    >
      <Icon name={destination.icon} color={ink} />
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
      {unread > 0 && (
        <View style={styles.unread}>
          <Text variant="strong" color={colors.heading} align="center">
            {unread}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  closed: { display: 'none' },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  brand: { padding: space.sm, paddingTop: space.md },
  entries: { flexGrow: 1, gap: 6 },
  entry: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.entry,
    backgroundColor: colors.drawerEntry,
  },
  active: { backgroundColor: colors.drawerActive },
  label: { flex: 1 },
  unread: {
    minWidth: 24,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
