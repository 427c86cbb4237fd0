import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/styles/tokens';
import type { RisingPanelProps } from './RisingPanel';

/** No dragging here: the gesture and animation libraries would be a quarter of the first load. */
export function RisingPanel({ children }: RisingPanelProps) {
  return (
    <View style={styles.area}>
      <ScrollView style={styles.panel}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: space.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexGrow: 0,
    paddingTop: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.white,
  },
});
