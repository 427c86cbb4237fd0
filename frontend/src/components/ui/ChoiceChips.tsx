import { ScrollView } from 'react-native';
import { Chip, type ChipOption } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Row } from './Stack';

type ChoiceChipsProps<Value> = {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  showLabel?: boolean;
  /** One sliding line instead of wrapped ones, for a long filter above a list. */
  scroll?: boolean;
  disabled?: boolean;
  onDark?: boolean;
  error?: string;
};

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  showLabel,
  scroll,
  disabled,
  onDark,
  error,
}: ChoiceChipsProps<Value>) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          role="radio"
          selected={own === value}
          disabled={disabled}
          onDark={onDark}
          onPress={() => onChange(own)}
        />
      ))}
    </Row>
  );
  return (
    <FieldFrame label={showLabel ? label : undefined} error={error}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}
