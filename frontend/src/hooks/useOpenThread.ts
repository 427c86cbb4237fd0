import type { NewThread } from '@food-delivery/domain';
import { router } from 'expo-router';
import { threadPath } from '@/constants/chatPaths';
import { openThread } from '@/services/chatService';
import { useProfile } from './useAccount';
import { useAction, type Action } from './useAction';

/** Finds or starts a thread, and goes to it. */
export function useOpenThread(): Action<[NewThread]> {
  const role = useProfile()?.role;
  return useAction(async (request: NewThread) => {
    const { id } = await openThread(request);
    router.push(threadPath(role, id));
  });
}
