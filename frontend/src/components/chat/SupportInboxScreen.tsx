import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function SupportInboxScreen() {
  return <Screen title={useText().common.navigation.support} />;
}
