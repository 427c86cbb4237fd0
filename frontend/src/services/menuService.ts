import type {
  CategoryOrder,
  Menu,
  MenuCategory,
  MenuItem,
  MenuItemChanges,
  NewMenuCategory,
  NewMenuItem,
  Page,
  SoldOutEnds,
  SoldOutSpan,
  Uuid,
} from '@food-delivery/domain';
import { http } from './http';
import { postOnce } from './idempotency';

export async function fetchMenu(storeId: Uuid): Promise<Menu> {
  return (await http.get<Menu>(`/stores/${storeId}/menu`)).data;
}

export async function addCategory(
  category: NewMenuCategory,
): Promise<MenuCategory> {
  return postOnce<MenuCategory>('/menu-categories', category);
}

export async function renameCategory(
  id: Uuid,
  name: string,
): Promise<MenuCategory> {
  return (await http.patch<MenuCategory>(`/menu-categories/${id}`, { name }))
    .data;
}

export async function orderCategories(
  order: CategoryOrder,
): Promise<MenuCategory[]> {
  return (await http.put<Page<MenuCategory>>('/menu-categories/order', order))
    .data.items;
}

export async function removeCategory(id: Uuid): Promise<MenuCategory> {
  return (await http.delete<MenuCategory>(`/menu-categories/${id}`)).data;
}

export async function addItem(item: NewMenuItem): Promise<MenuItem> {
  return postOnce<MenuItem>('/menu-items', item);
}

export async function changeItem(
  id: Uuid,
  changes: MenuItemChanges,
): Promise<MenuItem> {
  return (await http.patch<MenuItem>(`/menu-items/${id}`, changes)).data;
}

export async function deleteItem(id: Uuid): Promise<MenuItem> {
  return (await http.delete<MenuItem>(`/menu-items/${id}`)).data;
}

export async function fetchSoldOutEnds(storeId: Uuid): Promise<SoldOutEnds> {
  return (await http.get<SoldOutEnds>(`/stores/${storeId}/sold-out-ends`)).data;
}

export async function sellOutItem(
  id: Uuid,
  until: SoldOutSpan,
): Promise<MenuItem> {
  return (await http.post<MenuItem>(`/menu-items/${id}/sold-out`, { until }))
    .data;
}

export async function sellOutCategory(
  id: Uuid,
  until: SoldOutSpan,
): Promise<MenuItem[]> {
  return (
    await http.post<Page<MenuItem>>(`/menu-categories/${id}/sold-out`, {
      until,
    })
  ).data.items;
}

export async function restoreCategory(id: Uuid): Promise<MenuItem[]> {
  return (await http.delete<Page<MenuItem>>(`/menu-categories/${id}/sold-out`))
    .data.items;
}
