import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { Column } from './Stack';

type SideBySideProps = { first: ReactNode; second: ReactNode };

/** Two runs of cards: columns where there is room, and one after the other on a phone. */
export function SideBySide({ first, second }: SideBySideProps) {
  const wide = useWide();
  return (
    <Column style={wide && styles.columns}>
      <Column grow={wide}>{first}</Column>
      <Column grow={wide}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
});
