import { StyleSheet } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { radius, space } from '@/styles/tokens';
import { Chip, type ChipOption } from './Chip';
import { Row } from './Stack';

type TabsProps<Value> = {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Tabs wrap rather than scroll, so that no count is ever off the screen. */
export function Tabs<Value>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  const wide = useWide();
  return (
    <Row role="tablist" aria-label={label} wrap gap="xs">
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          role="tab"
          selected={own === value}
          onPress={() => onChange(own)}
          style={[styles.tab, !wide && styles.stacked]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, paddingHorizontal: space.sm },
  // With the count above its label, four tabs fit a phone in a rush and in Spanish.
  stacked: {
    flexDirection: 'column-reverse',
    gap: 0,
    paddingVertical: space.xs,
    borderRadius: radius.block,
  },
});
