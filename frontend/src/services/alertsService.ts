import type { Device, Island, UnheardStore } from '@food-delivery/domain';
import { fetchAllPages } from './allPages';
import { http } from './http';

export function fetchDevices(): Promise<Device[]> {
  return fetchAllPages<Device>(http, '/alerts/devices', {});
}

export function fetchUnheardStores(island?: Island): Promise<UnheardStore[]> {
  return fetchAllPages<UnheardStore>(http, '/alerts/unheard-stores', {
    island,
  });
}

export async function sendTestAlert(): Promise<null> {
  await http.post('/alerts/test');
  return null;
}
