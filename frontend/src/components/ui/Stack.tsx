import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '@/styles/tokens';

type ColumnProps = ViewProps & { gap?: Space; grow?: boolean };
type RowProps = ColumnProps & { wrap?: boolean; spread?: boolean };

export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps) {
  return (
    <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />
  );
}

export function Row({ gap = 'sm', wrap, spread, style, ...rest }: RowProps) {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
