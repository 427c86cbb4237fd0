import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { space } from '@/styles/tokens';
import { Block } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

type StatTileProps = { label: string; value: string; hint?: string };

export function StatTile({ label, value, hint }: StatTileProps) {
  const wide = useWide();
  return (
    <Block
      accessible
      role="group"
      aria-label={[label, value, hint].filter(Boolean).join(', ')}
      style={[styles.tile, !wide && styles.half]}
    >
      <Text variant="label">{label}</Text>
      <Text variant="title">{value}</Text>
      {hint ? <Text variant="small">{hint}</Text> : null}
    </Block>
  );
}

type StatGridProps = { children: ReactNode };

export function StatGrid({ children }: StatGridProps) {
  return (
    <Row wrap style={styles.grid}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  // Sized by its figure, so that a large sum takes a row of its own instead of breaking.
  tile: { flexGrow: 1, minWidth: 150, maxWidth: '100%', gap: space.xs },
  half: { minWidth: '48.5%' },
});
