import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function ProfileScreen() {
  return <Screen title={useText().common.navigation.profile} />;
}
