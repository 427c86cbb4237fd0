import { Banner } from '@/components/ui/Banner';
import { GATE_TRIES } from '@/constants/gate';
import { useAppSelector } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { selectForcedOut } from '@/store/sessionSlice';

/** Says why, when the device did not ask to be signed out. */
export function SignedOutNotice() {
  const words = useText().accounts.signIn;
  const forcedOut = useAppSelector(selectForcedOut);
  const lockedOut = useAppSelector((state) => state.gate.lockedOut);

  if (lockedOut)
    return (
      <Banner tone="error" icon="lock" message={words.lockedOut(GATE_TRIES)} />
    );
  if (!forcedOut) return null;
  return (
    <Banner
      tone="error"
      icon="bell-off"
      title={words.endedTitle}
      message={words.endedMessage}
    />
  );
}
