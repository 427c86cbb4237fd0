import type {
  NewStore,
  Page,
  Store,
  StoreChanges,
  StoreQuery,
  StoreStatusChange,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';
import { postOnce } from './idempotency';

export async function fetchStores(params: StoreQuery): Promise<Page<Store>> {
  return (await http.get<Page<Store>>('/stores', { params })).data;
}

export async function fetchStore(id: Uuid): Promise<Store> {
  return (await http.get<Store>(`/stores/${encodeURIComponent(id)}`)).data;
}

export async function createStore(details: NewStore): Promise<Store> {
  return postOnce<Store>('/stores', details);
}

export async function updateStore(
  id: Uuid,
  changes: StoreChanges,
): Promise<Store> {
  return (await http.patch<Store>(`/stores/${id}`, changes)).data;
}

export async function setStoreStatus(
  id: Uuid,
  change: StoreStatusChange,
): Promise<Store> {
  return (await http.post<Store>(`/stores/${id}/status`, change)).data;
}
