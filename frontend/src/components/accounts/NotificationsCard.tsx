import type { Profile, ProfileChanges } from '@food-delivery/domain';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { saveProfile } from '@/store/accountActions';

type NotificationsCardProps = { profile: Profile };

/** A switch moves only once the server has stored it. */
export function NotificationsCard({ profile }: NotificationsCardProps) {
  const words = useText().accounts.profile;
  const dispatch = useAppDispatch();
  const save = useAction((changes: ProfileChanges) =>
    dispatch(saveProfile(changes)),
  );
  const vendor = profile.role === 'vendor';

  return (
    <Card title={words.notifications}>
      <PermissionBanner />
      {vendor ? (
        <SwitchRow
          label={words.orders}
          hint={words.ordersHint}
          value={profile.notif_orders}
          disabled={save.busy}
          onChange={(notif_orders) => save.run({ notif_orders })}
        />
      ) : (
        <Text variant="small">{words.ordersAdminHint}</Text>
      )}
      <SwitchRow
        label={words.chat}
        hint={words.chatHint}
        value={profile.notif_chat}
        disabled={save.busy}
        onChange={(notif_chat) => save.run({ notif_chat })}
      />
      <InlineError error={save.error} onRetry={save.retry} />
    </Card>
  );
}
