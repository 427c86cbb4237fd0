import {
  EXTRA_PREP_MINUTES,
  type ExtraPrepTime,
  type Order,
} from '@food-delivery/domain';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/useAction';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import type { OrderFormProps } from './OrderSheets';

export function AddTimeForm({ order, send }: OrderFormProps) {
  const { addTime } = useText().orders;
  const time = useIslandTime();
  const offline = useOffline();
  // The order as the sheet opened on it: a second tap here repeats the first, even once the socket has shown its effect.
  const [seen] = useState<Order>(order);
  const [chosen, setChosen] = useState<number | null>(null);
  const add = useAction(async (minutes: ExtraPrepTime['minutes']) => {
    setChosen(minutes);
    const changed = await send(seen, { minutes });
    if (changed?.due_at) showToast(addTime.added(time.time(changed.due_at)));
  });

  return (
    <>
      {order.due_at && <Text>{addTime.promised(time.time(order.due_at))}</Text>}
      <InlineError error={add.error} onRetry={add.retry} />
      <Row wrap>
        {EXTRA_PREP_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            grow
            variant="secondary"
            label={addTime.add(minutes)}
            busy={add.busy && chosen === minutes}
            disabled={offline || add.busy}
            onPress={() => add.run(minutes)}
          />
        ))}
      </Row>
    </>
  );
}
