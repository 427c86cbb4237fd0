import type {
  BusyMinutes,
  Island,
  IslandPause,
  PauseRequest,
  Store,
} from '@food-delivery/domain';
import * as service from '@/services/availabilityService';
import { hoursApi } from '@/store/queries/hours';
import { storeReceived } from '@/store/storesSlice';
import { useAppDispatch } from './useAppState';
import type { Loading } from './useStoreHours';

export type AvailabilityControls = {
  pause: (pause: PauseRequest) => Promise<void>;
  pauseAll: (pause: PauseRequest) => Promise<void>;
  reopen: () => Promise<void>;
  reopenAll: () => Promise<void>;
  /** Null ends busy mode. */
  setBusy: (minutes: BusyMinutes | null) => Promise<void>;
  imposePause: (reason: string) => Promise<void>;
  liftPause: () => Promise<void>;
};

/** Nothing here is optimistic: a store shows as paused only once the server refuses its orders. */
export function useAvailabilityControls({ id }: Store): AvailabilityControls {
  const dispatch = useAppDispatch();
  const keep = async (reply: Promise<Store | Store[]>): Promise<void> => {
    for (const store of [await reply].flat()) dispatch(storeReceived(store));
  };
  return {
    pause: (pause) => keep(service.pauseStore(id, pause)),
    pauseAll: (pause) => keep(service.pauseAllStores(pause)),
    reopen: () => keep(service.reopenStore(id)),
    reopenAll: () => keep(service.reopenAllStores()),
    setBusy: (minutes) =>
      keep(minutes ? service.startBusy(id, minutes) : service.endBusy(id)),
    imposePause: (reason) => keep(service.imposePause(id, reason)),
    liftPause: () => keep(service.liftPause(id)),
  };
}

export type IslandPauses = Loading<IslandPause[]> & {
  pause: (island: Island, reason: string) => Promise<unknown>;
  resume: (island: Island) => Promise<unknown>;
};

export function useIslandPauses(): IslandPauses {
  const { data, error, refetch } = hoursApi.useIslandPausesQuery();
  return {
    data,
    error,
    retry: refetch,
    pause: (island, reason) =>
      service.pauseIsland(island, reason).then(refetch),
    resume: (island) => service.resumeIsland(island).then(refetch),
  };
}
