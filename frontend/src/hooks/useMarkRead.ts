import type { ChatThread, Role } from '@food-delivery/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markThreadRead } from '@/services/chatService';

export function unreadIn(thread: ChatThread, role: Role | undefined): number {
  return role === 'admin' ? thread.admin_unread : thread.vendor_unread;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Clears a thread's count, but only while someone can see its messages. */
export function useMarkRead(
  thread: ChatThread | undefined,
  role: Role | undefined,
  messagesShown: boolean,
): void {
  const focused = useIsFocused();
  const away = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === 'background',
  );
  const seen = focused && !away && messagesShown;

  useEffect(() => {
    if (!seen || !thread || unreadIn(thread, role) === 0) return;
    // If it fails the badge stays, which is the truth, and the next refetch tries again.
    markThreadRead(thread.id).catch(() => undefined);
  }, [seen, thread, role]);
}
