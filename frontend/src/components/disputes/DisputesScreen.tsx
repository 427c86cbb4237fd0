import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function DisputesScreen() {
  return <Screen title={useText().common.navigation.disputes} />;
}
