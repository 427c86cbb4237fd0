import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function EarningsScreen() {
  return <Screen title={useText().common.navigation.earnings} />;
}
