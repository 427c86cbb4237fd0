import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function ChatThreadScreen() {
  return <Screen title={useText().common.navigation.chats} />;
}
