import { ListHeading } from '@/components/ui/ListHeading';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { pagesOf } from '@/hooks/pagesOf';
import { useText } from '@/hooks/useText';
import { useAnnouncementsInfiniteQuery } from '@/store/queries/announcements';
import { AnnouncementCard } from './AnnouncementCard';
import { AnnouncementForm } from './AnnouncementForm';
import { AnnouncementStanding } from './AnnouncementStanding';

export function AnnouncementComposerScreen() {
  const { announcements, common } = useText();
  const query = useAnnouncementsInfiniteQuery();
  return (
    <Screen title={common.navigation.announcements} scroll={false} width="form">
      <PagedList
        {...pagesOf(query)}
        header={
          <>
            <AnnouncementForm />
            <ListHeading title={announcements.history} />
          </>
        }
        keyOf={({ id }) => id}
        renderItem={(announcement) => (
          <AnnouncementCard announcement={announcement}>
            <AnnouncementStanding announcement={announcement} />
          </AnnouncementCard>
        )}
        empty={{
          icon: 'megaphone',
          title: announcements.empty,
          message: announcements.adminEmptyHint,
        }}
      />
    </Screen>
  );
}
