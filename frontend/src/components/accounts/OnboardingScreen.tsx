import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function OnboardingScreen() {
  return <Screen title={useText().common.navigation.profile} />;
}
