import {
  PAUSE_MINUTES,
  type PauseRequest,
  type Store,
} from '@food-delivery/domain';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAvailabilityControls } from '@/hooks/useAvailability';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useServerNow } from '@/hooks/useServerNow';
import { useText } from '@/hooks/useText';

type PauseSheetProps = {
  store: Store;
  /** All of the owner's stores that can be paused. */
  approved: Store[];
  onClose: () => void;
};

export function PauseSheet({ store, approved, onClose }: PauseSheetProps) {
  const words = useText().hours.pause;
  const time = useIslandTime();
  const now = useServerNow(60_000);
  const controls = useAvailabilityControls(store);
  const [all, setAll] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const pause = useAction(async (request: PauseRequest) => {
    await (all ? controls.pauseAll(request) : controls.pause(request));
    onClose();
  });

  const option = (label: string, request: PauseRequest) => ({
    label,
    busy: pause.busy && chosen === label,
    disabled: pause.busy,
    onPress: () => {
      setChosen(label);
      return pause.run(request);
    },
  });
  const nextOpen = store.availability.next_open;
  const eachReopens = (all ? approved : [store]).every(
    ({ availability }) => availability.next_open,
  );

  return (
    <Sheet open title={words.title} onClose={onClose}>
      <Text variant="small">{words.intro}</Text>
      {approved.length > 1 && (
        <ChoiceChips
          label={words.scope}
          options={[
            { value: false, label: store.name },
            { value: true, label: words.allStores },
          ]}
          value={all}
          onChange={setAll}
          disabled={pause.busy}
        />
      )}
      <Column gap="sm">
        <Row wrap>
          {PAUSE_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              grow
              large
              {...option(words.minutes(minutes), { minutes })}
            />
          ))}
        </Row>
        {nextOpen && eachReopens && (
          <Button
            variant="secondary"
            {...option(
              all
                ? words.nextOpening
                : `${words.nextOpening} · ${time.when(nextOpen, now)}`,
              { until: 'next_opening' },
            )}
          />
        )}
        <Button
          variant="secondary"
          {...option(words.reopened, { until: 'reopened' })}
        />
      </Column>
      <InlineError error={pause.error} onRetry={pause.retry} />
    </Sheet>
  );
}
