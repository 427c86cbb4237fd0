import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function OrderDetailScreen() {
  return <Screen title={useText().common.navigation.orders} />;
}
