import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function VendorsScreen() {
  return <Screen title={useText().common.navigation.vendors} />;
}
