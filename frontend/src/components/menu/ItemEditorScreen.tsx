import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function ItemEditorScreen() {
  return <Screen title={useText().common.navigation.menu} />;
}
