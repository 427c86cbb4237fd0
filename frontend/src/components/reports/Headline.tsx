import { formatMoney, type Money } from '@food-delivery/domain';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

type HeadlineProps = { label: string; amount: Money };

export function Headline({ label, amount }: HeadlineProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatMoney(amount)}`}
    >
      <Text variant="label">{label}</Text>
      <Text variant="figure">{formatMoney(amount)}</Text>
    </View>
  );
}
