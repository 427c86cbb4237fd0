import type { Announcement } from '@food-delivery/domain';
import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { withdrawAnnouncement } from '@/services/announcementService';
import { refetchAnnouncements } from '@/store/queries/announcements';
import type { Tone } from '@/styles/tokens';

const TONES: Record<Announcement['status'], Tone> = {
  scheduled: 'waiting',
  sent: 'good',
  failed: 'error',
};

type AnnouncementStandingProps = { announcement: Announcement };

/** What an admin sees under an announcement: its status, its audience, and Withdraw. */
export function AnnouncementStanding({
  announcement: { id, title, status, audience },
}: AnnouncementStandingProps) {
  const { announcements } = useText();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const withdrawal = useAction(async () => {
    await withdrawAnnouncement(id).finally(() =>
      dispatch(refetchAnnouncements()),
    );
    setAsking(false);
  });

  return (
    <Row spread wrap>
      <Row wrap>
        <Badge tone={TONES[status]} label={announcements.statuses[status]} />
        <Text variant="small">{announcements.audiences[audience]}</Text>
      </Row>
      {status === 'scheduled' && (
        <Button
          variant="secondary"
          label={announcements.withdraw}
          aria-label={`${announcements.withdraw}: ${title}`}
          disabled={offline}
          onPress={() => {
            withdrawal.reset();
            setAsking(true);
          }}
        />
      )}
      <ConfirmDialog
        danger
        open={asking}
        title={announcements.withdrawQuestion}
        message={announcements.withdrawWarning(title)}
        confirmLabel={announcements.withdraw}
        busy={withdrawal.busy}
        error={withdrawal.error}
        onConfirm={withdrawal.run}
        onCancel={() => setAsking(false)}
      />
    </Row>
  );
}
