import { useUnreadTotalQuery } from '@/store/queries/chat';

export function useUnreadTotal(): number {
  return useUnreadTotalQuery().data?.unread ?? 0;
}
