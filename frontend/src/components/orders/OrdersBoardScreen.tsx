import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function OrdersBoardScreen() {
  return <Screen title={useText().common.navigation.orders} />;
}
