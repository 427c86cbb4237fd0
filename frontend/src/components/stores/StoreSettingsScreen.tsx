import type { Store, Uuid } from '@food-delivery/domain';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCheck } from '@/components/alerts/AlertCheck';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { useCurrentStore } from '@/hooks/useAccount';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { useCalendar } from '@/hooks/useStoreHours';
import { useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { useWide } from '@/hooks/useWide';
import { storeChosen } from '@/store/preferencesSlice';
import { selectStore } from '@/store/storesSlice';
import { space } from '@/styles/tokens';
import { AvailabilityBar } from './AvailabilityBar';
import { DetailsCard } from './DetailsCard';
import { PreviewCard } from './hours/PreviewCard';
import { SpecialHoursCard } from './hours/SpecialHoursCard';
import { useWeekDraft } from './hours/useWeekDraft';
import { WeekCard } from './hours/WeekCard';
import { useDetailsForm } from './useDetailsForm';

/** Switching stores in the drawer leaves the screen in place, so a store with unsaved changes is held until they are settled. */
export function StoreSettingsScreen() {
  const dispatch = useAppDispatch();
  const current = useCurrentStore();
  const [unsavedId, setUnsavedId] = useState<Uuid | null>(null);
  const store = useAppSelector((state) =>
    unsavedId ? selectStore(state, unsavedId) : current,
  );
  if (!store) return null;

  return (
    <>
      <Settings key={store.id} store={store} onUnsaved={setUnsavedId} />
      {store.id !== current?.id && (
        <DiscardDialog
          onDiscard={() => setUnsavedId(null)}
          onKeep={() => dispatch(storeChosen(store.id))}
        />
      )}
    </>
  );
}

type SettingsProps = { store: Store; onUnsaved: (id: Uuid | null) => void };

function Settings({ store, onUnsaved }: SettingsProps) {
  const { common, hours } = useText();
  const wide = useWide();
  const offline = useOffline();
  const week = useWeekDraft(store);
  const calendar = useCalendar(store);
  const details = useDetailsForm(store);
  const [uploading, setUploading] = useState(false);
  const dirty = week.dirty || details.dirty;
  useEffect(
    () => onUnsaved(dirty ? store.id : null),
    [dirty, onUnsaved, store.id],
  );

  const save = useSubmit(details.form, async (typed) => {
    if (!week.check()) return;
    if (week.dirty) await week.save();
    if (details.dirty) await details.save(typed);
    showToast(common.saved);
  });

  const footer = dirty && (
    <>
      <InlineError error={week.refused && hours.settings.checkHours} />
      <InlineError error={save.error} onRetry={save.submit} />
      <Row style={styles.buttons}>
        <Button
          variant="secondary"
          label={hours.settings.discard}
          disabled={save.busy}
          onPress={() => {
            week.discard();
            details.discard();
          }}
        />
        <Button
          grow={!wide}
          label={hours.settings.save}
          busy={save.busy}
          disabled={offline || uploading}
          onPress={save.submit}
        />
      </Row>
    </>
  );

  return (
    <Screen title={common.navigation.settings} footer={footer}>
      <AvailabilityBar besideHours store={store} />
      <View style={[styles.sections, wide && styles.sideBySide]}>
        <Column grow={wide}>
          <WeekCard draft={week} />
          <SpecialHoursCard calendar={calendar} />
          {calendar.data && (
            <PreviewCard days={calendar.data.days} weekUnsaved={week.dirty} />
          )}
        </Column>
        <Column grow={wide}>
          <DetailsCard
            control={details.form.control}
            locked={save.busy}
            onUploading={setUploading}
          />
          <AlertCheck store={store} />
        </Column>
      </View>
      <DiscardGuard when={dirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  buttons: { justifyContent: 'flex-end' },
});
