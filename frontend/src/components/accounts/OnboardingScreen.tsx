import type { NewStore } from '@food-delivery/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { vendorDestinations } from '@/components/shell/destinations';
import { showToast } from '@/components/ui/Toast';
import { useCurrentStore } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { applyForStore, resubmitStore } from '@/store/accountActions';
import { StoreForm } from './StoreForm';

/** A first store, a further one, or with `?edit=<id>` a rejected one. */
export function OnboardingScreen() {
  const words = useText().accounts.onboarding;
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const dispatch = useAppDispatch();
  const current = useCurrentStore();
  const [sent, setSent] = useState(false);
  const editing = current && current.id === edit ? current : undefined;
  const [{ path: home }] = vendorDestinations(current);

  // Only after the form has gone, or it would ask about discarding what was just saved.
  useEffect(() => {
    if (sent) router.dismissTo(home);
  }, [sent, home]);

  const save = async (details: NewStore): Promise<void> => {
    await dispatch(
      editing ? resubmitStore(editing.id, details) : applyForStore(details),
    );
    showToast(words.sent(details.name));
    setSent(true);
  };

  if (sent) return null;
  return (
    <StoreForm
      title={editing ? words.editTitle : current ? words.addTitle : words.title}
      back={current ? home : undefined}
      store={editing}
      onSave={save}
    />
  );
}
