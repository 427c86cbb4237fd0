import type { Menu, MenuCategory, MenuItem } from '@food-delivery/domain';

export interface MenuFilter {
  search: string;
  soldOutOnly: boolean;
}

export interface CategoryRow {
  kind: 'category';
  key: string;
  category: MenuCategory;
  /** These three describe the whole category, whatever the filter shows. */
  itemCount: number;
  anyAvailable: boolean;
  soldOutTogether: boolean;
}

export interface ItemRow {
  kind: 'item';
  key: string;
  item: MenuItem;
  last: boolean;
}

export type MenuRow = CategoryRow | ItemRow;

/** So that "jalapeno" finds "Jalapeño". */
function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

export function itemsByCategory(menu: Menu): Map<string | null, MenuItem[]> {
  const groups = new Map<string | null, MenuItem[]>(
    menu.categories.map(({ id }) => [id, []]),
  );
  for (const item of menu.items) groups.get(item.category_id)?.push(item);
  return groups;
}

/** The menu as one flat list, which is what a virtualised list scrolls best. */
export function toMenuRows(menu: Menu, filter: MenuFilter): MenuRow[] {
  const words = fold(filter.search).split(/\s+/).filter(Boolean);
  const filtered = filter.soldOutOnly || words.length > 0;
  const groups = itemsByCategory(menu);

  return menu.categories.flatMap((category): MenuRow[] => {
    const items = groups.get(category.id) ?? [];
    const shown = items.filter((item) => {
      if (filter.soldOutOnly && item.available) return false;
      return words.every((word) =>
        fold(`${item.name} ${category.name}`).includes(word),
      );
    });
    if (filtered && shown.length === 0) return [];
    return [
      {
        kind: 'category',
        key: category.id,
        category,
        itemCount: items.length,
        anyAvailable: items.some((item) => item.available),
        soldOutTogether: items.some((item) => item.sold_out_with_category),
      },
      ...shown.map((item, index): ItemRow => ({
        kind: 'item',
        key: item.id,
        item,
        last: index === shown.length - 1,
      })),
    ];
  });
}
