import type {
  BusyMinutes,
  Island,
  IslandPause,
  Page,
  PauseRequest,
  Store,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';

export async function pauseStore(
  id: Uuid,
  pause: PauseRequest,
): Promise<Store> {
  return (await http.post<Store>(`/stores/${id}/pause`, pause)).data;
}

export async function reopenStore(id: Uuid): Promise<Store> {
  return (await http.delete<Store>(`/stores/${id}/pause`)).data;
}

export async function pauseAllStores(pause: PauseRequest): Promise<Store[]> {
  return (await http.post<Page<Store>>('/stores/pause', pause)).data.items;
}

export async function reopenAllStores(): Promise<Store[]> {
  return (await http.delete<Page<Store>>('/stores/pause')).data.items;
}

export async function startBusy(
  id: Uuid,
  minutes: BusyMinutes,
): Promise<Store> {
  return (await http.post<Store>(`/stores/${id}/busy`, { minutes })).data;
}

export async function endBusy(id: Uuid): Promise<Store> {
  return (await http.delete<Store>(`/stores/${id}/busy`)).data;
}

export async function imposePause(id: Uuid, reason: string): Promise<Store> {
  return (await http.post<Store>(`/stores/${id}/admin-pause`, { reason })).data;
}

export async function liftPause(id: Uuid): Promise<Store> {
  return (await http.delete<Store>(`/stores/${id}/admin-pause`)).data;
}

export async function fetchIslandPauses(): Promise<IslandPause[]> {
  return (await http.get<Page<IslandPause>>('/island-pauses')).data.items;
}

export async function pauseIsland(
  island: Island,
  reason: string,
): Promise<void> {
  await http.put(`/island-pauses/${island}`, { reason });
}

export async function resumeIsland(island: Island): Promise<void> {
  await http.delete(`/island-pauses/${island}`);
}
