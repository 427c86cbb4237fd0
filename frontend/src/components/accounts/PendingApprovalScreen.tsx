import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function PendingApprovalScreen() {
  return <Screen title={useText().common.navigation.application} />;
}
