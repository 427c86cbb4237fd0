import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function VendorReviewScreen() {
  return <Screen title={useText().common.navigation.vendors} />;
}
