import type { Store } from '@food-delivery/domain';
import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOwnStores } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useAvailabilityControls } from '@/hooks/useAvailability';
import { useOffline } from '@/hooks/useOffline';
import { useStoreSentence, useStoreState } from '@/hooks/useStoreSentence';
import { useText } from '@/hooks/useText';
import { radius, space, tones } from '@/styles/tokens';
import { BusySheet } from './BusySheet';
import { PauseSheet } from './PauseSheet';
import { STATE_LOOKS, StoreStanding } from './StoreStanding';

const ownerCanReopen = (store: Store): boolean =>
  store.paused_indefinitely ||
  store.pause_until !== null ||
  store.auto_pause_reason !== null;

type AvailabilityBarProps = {
  store: Store;
  /** In Store Settings, where the hours are already on the screen. */
  besideHours?: boolean;
};

export function AvailabilityBar({ store, besideHours }: AvailabilityBarProps) {
  const { bar } = useText().hours;
  const state = useStoreState(store);
  const offline = useOffline();
  const controls = useAvailabilityControls(store);
  const stores = useOwnStores();
  const [sheet, setSheet] = useState<'pause' | 'busy' | null>(null);
  const reopen = useAction((all: boolean) =>
    all ? controls.reopenAll() : controls.reopen(),
  );

  const approved = stores.filter(({ status }) => status === 'approved');
  const othersPaused = approved.filter(
    (other) => other.id !== store.id && ownerCanReopen(other),
  );
  const { text: ink, fill } = tones[STATE_LOOKS[state].tone];
  const close = (): void => setSheet(null);

  const actions = (): BarButtonProps[] => {
    const pause = { label: bar.pause, onPress: () => setSheet('pause') };
    const end = {
      label: bar.reopen,
      busy: reopen.busy,
      onPress: () => reopen.run(false),
    };
    if (store.status !== 'approved') return [];
    if (state === 'byAdmin')
      return ownerCanReopen(store) ? [{ ...end, label: bar.endOwnPause }] : [];
    if (ownerCanReopen(store)) return [{ ...end, variant: 'primary' }];
    if (state === 'open')
      return [{ label: bar.busy, onPress: () => setSheet('busy') }, pause];
    if (state !== 'noHours') return [pause];
    return besideHours
      ? []
      : [
          {
            label: bar.setHours,
            variant: 'primary',
            onPress: () => router.push('/vendor/settings'),
          },
        ];
  };

  return (
    <Column
      gap="xs"
      role="region"
      aria-label={bar.label}
      style={[styles.bar, { backgroundColor: fill, borderColor: `${ink}33` }]}
    >
      <Row wrap gap="xs" style={styles.line}>
        <StoreStanding store={store} showName={stores.length > 1} />
        <Row gap="xs">
          {(state === 'paused' || state === 'untilReopened') && (
            <IconButton
              icon="pencil"
              label={bar.change}
              color={ink}
              disabled={offline}
              onPress={() => setSheet('pause')}
            />
          )}
          {actions().map((action) => (
            <BarButton key={action.label} {...action} />
          ))}
        </Row>
      </Row>
      {othersPaused.length > 0 && (
        <Row style={[styles.others, { borderColor: `${ink}33` }]}>
          <Column grow gap="xs">
            {othersPaused.map((other) => (
              <OtherStore key={other.id} store={other} />
            ))}
          </Column>
          <BarButton
            label={bar.reopenAll}
            busy={reopen.busy}
            onPress={() => reopen.run(true)}
          />
        </Row>
      )}
      <InlineError error={reopen.error} onRetry={reopen.retry} />
      {sheet === 'pause' && (
        <PauseSheet store={store} approved={approved} onClose={close} />
      )}
      {sheet === 'busy' && <BusySheet store={store} onClose={close} />}
    </Column>
  );
}

type BarButtonProps = ComponentProps<typeof Button>;

function BarButton(props: BarButtonProps) {
  return (
    <Button
      variant="secondary"
      disabled={useOffline()}
      style={styles.button}
      {...props}
    />
  );
}

type OtherStoreProps = { store: Store };

function OtherStore({ store }: OtherStoreProps) {
  return (
    <Text variant="small" color={tones.waiting.text}>
      {store.name}: {useStoreSentence(store)}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 6, borderRadius: radius.header, borderWidth: 1 },
  line: { minHeight: 48, justifyContent: 'flex-end', paddingLeft: 6 },
  button: { paddingHorizontal: space.md },
  others: { paddingTop: 6, paddingLeft: 6, borderTopWidth: 1 },
});
