import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function ChatsScreen() {
  return <Screen title={useText().common.navigation.chats} />;
}
