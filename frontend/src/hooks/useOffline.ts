import type { LinkStatus } from '@/services/liveConnection';
import { selectLinkStatus, selectOffline } from '@/store/connectionSlice';
import { useAppSelector } from './useAppState';

export function useOffline(): boolean {
  return useAppSelector(selectOffline);
}

export function useConnectionStatus(): LinkStatus {
  return useAppSelector(selectLinkStatus);
}
