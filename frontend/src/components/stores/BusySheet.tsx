import {
  BUSY_MINUTES,
  BUSY_SPELL_MINUTES,
  type BusyMinutes,
  type Store,
} from '@food-delivery/domain';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAvailabilityControls } from '@/hooks/useAvailability';
import { useText } from '@/hooks/useText';

type BusySheetProps = { store: Store; onClose: () => void };

export function BusySheet({ store, onClose }: BusySheetProps) {
  const words = useText().hours.busy;
  const controls = useAvailabilityControls(store);
  const [chosen, setChosen] = useState<BusyMinutes | null>();
  const change = useAction(async (minutes: BusyMinutes | null) => {
    setChosen(minutes);
    await controls.setBusy(minutes);
    onClose();
  });

  const option = (minutes: BusyMinutes | null) => ({
    busy: change.busy && chosen === minutes,
    disabled: change.busy,
    onPress: () => change.run(minutes),
  });

  return (
    <Sheet open title={words.title} onClose={onClose}>
      <Text variant="small">{words.intro(BUSY_SPELL_MINUTES)}</Text>
      <Row wrap>
        {BUSY_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            grow
            label={words.add(minutes)}
            {...option(minutes)}
          />
        ))}
      </Row>
      {store.busy_minutes > 0 && (
        <Button variant="secondary" label={words.end} {...option(null)} />
      )}
      <InlineError error={change.error} onRetry={change.retry} />
    </Sheet>
  );
}
