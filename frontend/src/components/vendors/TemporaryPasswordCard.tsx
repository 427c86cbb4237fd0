import type { Store } from '@food-delivery/domain';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { issueTemporaryPassword } from '@/services/accountService';

type TemporaryPasswordCardProps = { store: Store };

export function TemporaryPasswordCard({ store }: TemporaryPasswordCardProps) {
  const words = useText().vendors.password;
  const [asking, setAsking] = useState(false);
  // Held here and not in the store, which is written to the device.
  const [password, setPassword] = useState<string>();
  const issue = useAction(async () => {
    setPassword((await issueTemporaryPassword(store.owner_id)).password);
    setAsking(false);
  });

  return (
    <Card title={words.title}>
      <Text variant="small">{words.explanation}</Text>
      {password !== undefined && (
        <Block role="status">
          <Text variant="label">{words.issued}</Text>
          <Text variant="title" selectable testID="temporary-password">
            {password}
          </Text>
          <Text variant="small">{words.shownOnce}</Text>
        </Block>
      )}
      <Button
        variant="secondary"
        icon="key-round"
        label={words.issue}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        danger
        title={words.confirmTitle(store.owner_email)}
        message={words.confirmMessage}
        confirmLabel={words.confirm}
        busy={issue.busy}
        error={issue.error}
        onConfirm={issue.run}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}
