import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function ReportsScreen() {
  return <Screen title={useText().common.navigation.reports} />;
}
