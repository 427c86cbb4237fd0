import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';
import { ThreadList } from './ThreadList';

export function SupportInboxScreen() {
  const { chat, common } = useText();
  return (
    <Screen title={common.navigation.support} scroll={false}>
      <ThreadList
        kind="support"
        empty={{
          icon: 'life-buoy',
          title: chat.noTickets,
          message: chat.noTicketsHint,
        }}
      />
    </Screen>
  );
}
