import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function OrderHistoryScreen() {
  return <Screen title={useText().common.navigation.history} />;
}
