import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import { ConfirmDialog } from './ConfirmDialog';

type DiscardGuardProps = { when: boolean };

/** Asks before a screen with unsaved changes is left. */
export function DiscardGuard({ when }: DiscardGuardProps) {
  const { discard } = useText().common;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmDialog
      open
      danger
      title={discard.title}
      message={discard.message}
      confirmLabel={discard.confirm}
      cancelLabel={discard.keep}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
