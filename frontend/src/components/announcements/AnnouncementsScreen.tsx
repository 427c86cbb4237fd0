import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { pagesOf } from '@/hooks/pagesOf';
import { useText } from '@/hooks/useText';
import { useAnnouncementsInfiniteQuery } from '@/store/queries/announcements';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementsScreen() {
  const { announcements, common } = useText();
  const query = useAnnouncementsInfiniteQuery();
  return (
    <Screen title={common.navigation.announcements} scroll={false} width="form">
      <PagedList
        {...pagesOf(query)}
        keyOf={({ id }) => id}
        renderItem={(announcement) => (
          <AnnouncementCard announcement={announcement} />
        )}
        empty={{
          icon: 'megaphone',
          title: announcements.empty,
          message: announcements.vendorEmptyHint,
        }}
      />
    </Screen>
  );
}
