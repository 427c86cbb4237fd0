import { Screen } from '@/components/ui/Screen';
import { useText } from '@/hooks/useText';

export function AnnouncementComposerScreen() {
  return <Screen title={useText().common.navigation.announcements} />;
}
