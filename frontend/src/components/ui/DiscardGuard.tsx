import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { holdPage } from '@/services/pageHold';
import { DiscardDialog } from './DiscardDialog';

type DiscardGuardProps = { when: boolean };

/** Asks before a screen with unsaved changes is left. */
export function DiscardGuard({ when }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => (when ? holdPage() : undefined), [when]);

  if (!leaving) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onKeep={() => setLeaving(null)}
    />
  );
}
