import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function StoreSettingsScreen() {
  return <Screen title={useText().common.navigation.settings} />;
}
