import type { Store } from '@food-delivery/domain';
import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { useAction } from '@/hooks/useAction';
import {
  useAvailabilityControls,
  useIslandPauses,
} from '@/hooks/useAvailability';
import { useOffline } from '@/hooks/useOffline';
import { useStoreSentence, useStoreState } from '@/hooks/useStoreSentence';
import { useText } from '@/hooks/useText';
import { AdminPauseSheet } from './AdminPauseSheet';
import { STATE_LOOKS } from './StoreStanding';

type AdminPauseProps = { store: Store };

export function AdminPause({ store }: AdminPauseProps) {
  const { common, hours } = useText();
  const words = hours.admin;
  const offline = useOffline();
  const state = useStoreState(store);
  const sentence = useStoreSentence(store) ?? '';
  const controls = useAvailabilityControls(store);
  const [asking, setAsking] = useState(false);
  const reason = store.admin_pause_reason ?? '';
  // These two sentences speak to the owner.
  const label =
    state === 'untilReopened'
      ? words.ownerPaused
      : state === 'noHours'
        ? words.noHours
        : sentence;

  if (store.admin_pause_scope === 'store') {
    return (
      <Card title={words.title}>
        <PauseInForce
          title={sentence}
          reason={reason}
          onLift={controls.liftPause}
        />
      </Card>
    );
  }
  return (
    <Card title={words.title}>
      {store.admin_pause_scope === 'island' ? (
        <Banner
          tone="waiting"
          icon="pause"
          title={words.islandPaused(common.islands[store.island])}
          message={reason}
        />
      ) : (
        <Badge {...STATE_LOOKS[state]} label={label} />
      )}
      <Button
        variant="secondary"
        icon="pause"
        label={words.pauseStore}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <AdminPauseSheet
          onPause={({ reason }) => controls.imposePause(reason)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

/** The islands that are paused now, each with the way to lift it. */
export function IslandPauses() {
  const { common, hours } = useText();
  const offline = useOffline();
  const pauses = useIslandPauses();
  return (
    <>
      {pauses.data?.map(({ id, island, reason }) => (
        <PauseInForce
          key={id}
          title={hours.admin.islandPaused(common.islands[island])}
          reason={reason}
          onLift={() => pauses.resume(island)}
        />
      ))}
      {!offline && <InlineError error={pauses.error} onRetry={pauses.retry} />}
    </>
  );
}

export function PauseIslandButton() {
  const { hours } = useText();
  const offline = useOffline();
  const { pause } = useIslandPauses();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="pause"
        label={hours.admin.pauseIsland}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <AdminPauseSheet
          askIsland
          onPause={({ island, reason }) => island && pause(island, reason)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

type PauseInForceProps = {
  title: string;
  reason: string;
  onLift: () => Promise<unknown>;
};

function PauseInForce({ title, reason, onLift }: PauseInForceProps) {
  const words = useText().hours.admin;
  const offline = useOffline();
  const lift = useAction(onLift);
  return (
    <Banner
      tone="waiting"
      icon="pause"
      title={title}
      message={reason}
      action={{
        label: words.lift,
        busy: lift.busy,
        disabled: offline,
        onPress: lift.run,
      }}
    >
      <InlineError error={lift.error} onRetry={lift.retry} />
    </Banner>
  );
}
