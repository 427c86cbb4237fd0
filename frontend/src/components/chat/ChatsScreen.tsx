import { Screen } from '@/components/ui/Screen';
import { useCurrentStore } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { ContactSupportButton } from './ContactSupportButton';
import { ThreadList } from './ThreadList';

export function ChatsScreen() {
  const { chat, common } = useText();
  const store = useCurrentStore();
  return (
    <Screen title={common.navigation.chats} scroll={false} width="form">
      <ThreadList
        header={store && <ContactSupportButton storeId={store.id} />}
        empty={{
          icon: 'message-circle',
          title: chat.noChats,
          message: chat.noChatsHint,
        }}
      />
    </Screen>
  );
}
