import type { Announcement } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';

type AnnouncementCardProps = {
  announcement: Announcement;
  children?: ReactNode;
};

export function AnnouncementCard({
  announcement,
  children,
}: AnnouncementCardProps) {
  const time = useIslandTime();
  return (
    <Card testID="announcement">
      <Column gap="xs">
        <Text variant="small">{time.dateTime(announcement.send_at)}</Text>
        <Text variant="section" role="heading" aria-level={2}>
          {announcement.title}
        </Text>
        <Text selectable>{announcement.body}</Text>
      </Column>
      {children}
    </Card>
  );
}
