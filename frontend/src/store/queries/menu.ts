import type {
  CategoryOrder,
  Menu,
  MenuCategory,
  MenuItem,
  MenuItemChanges,
  NewMenuCategory,
  NewMenuItem,
  SoldOutEnds,
  SoldOutRequest,
  Uuid,
} from '@food-delivery/domain';
import * as service from '@/services/menuService';
import { answer, api } from './base';

type Sale = SoldOutRequest & { id: Uuid; store_id: Uuid };

const menuReads = api.injectEndpoints({
  endpoints: (build) => ({
    menu: build.query<Menu, Uuid>({
      queryFn: (storeId) => answer(service.fetchMenu(storeId)),
    }),
    soldOutEnds: build.query<SoldOutEnds, Uuid>({
      queryFn: (storeId) => answer(service.fetchSoldOutEnds(storeId)),
      keepUnusedDataFor: 0,
    }),
  }),
});

function upsert<Entry extends { id: Uuid }>(
  entries: Entry[],
  entry: Entry,
  isNewer = (_held: Entry) => true,
): void {
  const index = entries.findIndex(({ id }) => id === entry.id);
  const held = entries[index];
  if (!held) entries.push(entry);
  else if (isNewer(held)) entries[index] = entry;
}

function putItems(menu: Menu, items: MenuItem[]): void {
  // A slow reply must not replace what a later refetch has already brought.
  for (const item of items)
    upsert(menu.items, item, (held) => item.updated_at >= held.updated_at);
  menu.items = menu.items.filter((item) => !item.deleted);
}

function putCategories(menu: Menu, categories: MenuCategory[]): void {
  for (const category of categories) upsert(menu.categories, category);
  menu.categories.sort((a, b) => a.sort - b.sort);
}

function dropCategories(menu: Menu, removed: MenuCategory[]): void {
  menu.categories = menu.categories.filter(
    ({ id }) => !removed.some((category) => category.id === id),
  );
}

interface Lifecycle<Entry> {
  dispatch: (
    thunk: ReturnType<typeof menuReads.util.updateQueryData>,
  ) => unknown;
  queryFulfilled: Promise<{ data: Entry | Entry[] }>;
}

/** Shows a change once the server has confirmed it, without waiting for the whole menu again. */
function showReply<Entry extends { store_id: Uuid }>(
  apply: (menu: Menu, entries: Entry[]) => void,
) {
  return async (
    _request: unknown,
    { dispatch, queryFulfilled }: Lifecycle<Entry>,
  ): Promise<void> => {
    // The screen that asked shows a failure.
    const reply = await queryFulfilled.catch(() => ({ data: [] }));
    const entries = Array.isArray(reply.data) ? reply.data : [reply.data];
    if (!entries[0]) return;
    dispatch(
      menuReads.util.updateQueryData('menu', entries[0].store_id, (menu) =>
        apply(menu, entries),
      ),
    );
  };
}

export const menuApi = menuReads.injectEndpoints({
  endpoints: (build) => ({
    addCategory: build.mutation<MenuCategory, NewMenuCategory>({
      queryFn: (category) => answer(service.addCategory(category)),
      onQueryStarted: showReply(putCategories),
    }),
    renameCategory: build.mutation<
      MenuCategory,
      Pick<MenuCategory, 'id' | 'name'>
    >({
      queryFn: ({ id, name }) => answer(service.renameCategory(id, name)),
      onQueryStarted: showReply(putCategories),
    }),
    orderCategories: build.mutation<MenuCategory[], CategoryOrder>({
      queryFn: (order) => answer(service.orderCategories(order)),
      onQueryStarted: showReply(putCategories),
    }),
    removeCategory: build.mutation<MenuCategory, Uuid>({
      queryFn: (id) => answer(service.removeCategory(id)),
      onQueryStarted: showReply(dropCategories),
    }),
    addItem: build.mutation<MenuItem, NewMenuItem>({
      queryFn: (item) => answer(service.addItem(item)),
      onQueryStarted: showReply(putItems),
    }),
    changeItem: build.mutation<
      MenuItem,
      { id: Uuid; changes: MenuItemChanges }
    >({
      queryFn: ({ id, changes }) => answer(service.changeItem(id, changes)),
      onQueryStarted: showReply(putItems),
    }),
    deleteItem: build.mutation<MenuItem, Uuid>({
      queryFn: (id) => answer(service.deleteItem(id)),
      onQueryStarted: showReply(putItems),
    }),
    sellOutItem: build.mutation<MenuItem, Sale>({
      queryFn: ({ id, until }) => answer(service.sellOutItem(id, until)),
      onQueryStarted: showReply(putItems),
    }),
    sellOutCategory: build.mutation<MenuItem[], Sale>({
      queryFn: ({ id, until }) => answer(service.sellOutCategory(id, until)),
      onQueryStarted: showReply(putItems),
    }),
    restoreCategory: build.mutation<MenuItem[], Uuid>({
      queryFn: (id) => answer(service.restoreCategory(id)),
      onQueryStarted: showReply(putItems),
    }),
  }),
});

export const {
  useMenuQuery,
  useSoldOutEndsQuery,
  useAddCategoryMutation,
  useRenameCategoryMutation,
  useOrderCategoriesMutation,
  useRemoveCategoryMutation,
  useAddItemMutation,
  useChangeItemMutation,
  useDeleteItemMutation,
  useSellOutItemMutation,
  useSellOutCategoryMutation,
  useRestoreCategoryMutation,
} = menuApi;
