import type { Uuid } from '@food-delivery/domain';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column } from '@/components/ui/Stack';
import { useOffline } from '@/hooks/useOffline';
import { useOpenThread } from '@/hooks/useOpenThread';
import { useText } from '@/hooks/useText';

type ContactSupportButtonProps = { storeId: Uuid };

export function ContactSupportButton({ storeId }: ContactSupportButtonProps) {
  const { chat } = useText();
  const offline = useOffline();
  const opening = useOpenThread();
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="life-buoy"
        label={chat.contactSupport}
        busy={opening.busy}
        disabled={offline}
        onPress={() => opening.run({ kind: 'support', store_id: storeId })}
      />
      <InlineError error={opening.error} onRetry={opening.retry} />
    </Column>
  );
}
