import type { ChatThread, Uuid } from '@food-delivery/domain';
import { toFailure } from '@/services/failure';
import { selectListedThread, useThreadQuery } from '@/store/queries/chat';
import { useAppSelector } from './useAppState';

/** Until it loads, and offline, a thread is as the last list showed it. */
export function useThread(id: Uuid): {
  thread: ChatThread | undefined;
  missing: boolean;
} {
  const { currentData, error } = useThreadQuery(id);
  const listed = useAppSelector((state) => selectListedThread(state, id));
  return {
    thread: currentData ?? listed,
    missing: toFailure(error).status === 404,
  };
}
