import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { useSendTestAlertMutation } from '@/store/queries/alerts';

export function TestAlert() {
  const { check } = useText().alerts;
  const offline = useOffline();
  const heard = useAppSelector((state) => state.alerts.testsHeard);
  const [heardBefore, setHeardBefore] = useState(Infinity);
  const [send, { isLoading, isSuccess, error }] = useSendTestAlertMutation();

  const start = (): void => {
    setHeardBefore(heard);
    void send();
  };

  // The server's reply only says that it was sent. The proof is the frame.
  const arrived = heard > heardBefore;
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="bell-ring"
        label={check.sendTest}
        onPress={start}
        busy={isLoading}
        disabled={offline}
      />
      <Text variant="small">{check.testHint}</Text>
      {arrived && <Banner tone="good" message={check.testArrived} />}
      {!arrived && isSuccess && (
        <Banner tone="waiting" message={check.testAwaited} />
      )}
      <InlineError error={error} onRetry={start} />
    </Column>
  );
}
