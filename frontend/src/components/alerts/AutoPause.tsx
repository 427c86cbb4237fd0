import type { Store, StoreChanges } from '@food-delivery/domain';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';
import { changeStore } from '@/store/accountActions';

const SWITCHES = ['pause_when_unheard', 'pause_after_timeouts'] as const;

type AutoPauseProps = { store: Store };

export function AutoPause({ store }: AutoPauseProps) {
  const { autoPause } = useText().alerts;
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const save = useAction((changes: StoreChanges) =>
    dispatch(changeStore(store.id, changes)),
  );

  return (
    <Card title={autoPause.title}>
      {SWITCHES.map((name) => (
        <SwitchRow
          key={name}
          {...autoPause[name]}
          value={store[name]}
          onChange={(value) => save.run({ [name]: value })}
          disabled={offline || save.busy}
        />
      ))}
      <InlineError error={save.error} onRetry={save.retry} />
    </Card>
  );
}
