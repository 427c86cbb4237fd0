import { useIsFocused } from '@react-navigation/native';
import { selectOnScreen } from '@/store/alerts/selectors';
import { selectOffline } from '@/store/connectionSlice';
import { useAppSelector } from './useAppState';

const POLL_MS = 5000;

/** Presence changes with every reload and locked phone, so the screens that show it ask, and only while they are looked at. */
export function usePresencePolling(): { pollingInterval: number } {
  const focused = useIsFocused();
  const watched = useAppSelector(
    (state) => selectOnScreen(state) && !selectOffline(state),
  );
  return { pollingInterval: focused && watched ? POLL_MS : 0 };
}
