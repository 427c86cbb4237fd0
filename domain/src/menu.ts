import type { Instant, Money, Uuid } from './wire';

/** A menu is read whole, so its size is bounded. */
export const MENU_LIMITS = { categories: 200, items: 2000 } as const;

export interface MenuCategory {
  id: Uuid;
  store_id: Uuid;
  name: string;
  sort: number;
}

export interface MenuItem {
  id: Uuid;
  store_id: Uuid;
  /** Null only on a deleted item whose category was removed. */
  category_id: Uuid | null;
  name: string;
  description: string;
  price: Money;
  photo_url: string | null;
  /** False while it is sold out. */
  available: boolean;
  /** When a sold-out item returns by itself; null if it waits to be turned back on. */
  sold_out_until: Instant | null;
  /** It was sold out with its whole category, and returns when that is turned back on. */
  sold_out_with_category: boolean;
  hidden_by_admin: boolean;
  deleted: boolean;
  updated_at: Instant;
}

/** `GET /stores/:id/menu`: categories in the owner's order, items by name. */
export interface Menu {
  categories: MenuCategory[];
  items: MenuItem[];
}

/** `POST /menu-categories` */
export type NewMenuCategory = Pick<MenuCategory, 'store_id' | 'name'>;

/** `PUT /menu-categories/order`, naming each of the store's categories once. */
export interface CategoryOrder {
  store_id: Uuid;
  ids: Uuid[];
}

/** `POST /menu-items` */
export interface NewMenuItem {
  store_id: Uuid;
  category_id: Uuid;
  name: string;
  price: Money;
  description?: string;
  photo_url?: string | null;
  available?: boolean;
}

/** `PATCH /menu-items/:id`. An admin sets `hidden_by_admin`, and the owner the rest. */
export type MenuItemChanges = Partial<
  Omit<NewMenuItem, 'store_id'> & Pick<MenuItem, 'hidden_by_admin'>
>;

export const SOLD_OUT_SPANS = ['hour', 'end_of_service', 'turned_on'] as const;
export type SoldOutSpan = (typeof SOLD_OUT_SPANS)[number];

/** `POST /menu-items/:id/sold-out` and `POST /menu-categories/:id/sold-out` */
export interface SoldOutRequest {
  until: SoldOutSpan;
}

/** `GET /stores/:id/sold-out-ends`: when each span would end if it began now. */
export type SoldOutEnds = Record<SoldOutSpan, Instant | null>;

export interface MenuServerEvents {
  'menu.updated': { store_id: Uuid };
}
