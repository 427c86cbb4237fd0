import { Column } from './Stack';
import { Text } from './Text';
import { Toggle, type ToggleProps } from './Toggle';

type SwitchRowProps = Omit<ToggleProps, 'children'> & { hint?: string };

export function SwitchRow({ hint, ...toggle }: SwitchRowProps) {
  return (
    <Toggle {...toggle}>
      <Column grow gap="xs">
        <Text variant="strong">{toggle.label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
    </Toggle>
  );
}
