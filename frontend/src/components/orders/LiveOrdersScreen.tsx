import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function LiveOrdersScreen() {
  return <Screen title={useText().common.navigation.liveOrders} />;
}
