import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function SignInScreen() {
  return <Screen title={useText().common.navigation.profile} />;
}
