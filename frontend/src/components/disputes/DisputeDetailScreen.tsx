import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function DisputeDetailScreen() {
  return <Screen title={useText().common.navigation.disputes} />;
}
