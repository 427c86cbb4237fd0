import {
  LIMITS,
  parsePrice,
  textParser,
  type MenuItem,
  type Uuid,
} from '@food-delivery/domain';
import { clean } from '@/hooks/useSubmit';

export const parseItemName = textParser(LIMITS.itemName);
export const parseDescription = textParser(LIMITS.itemDescription, {
  optional: true,
});
export const parseCategoryName = textParser(LIMITS.categoryName);

/** In `category_id`, stands for the category named in `new_category`. */
export const NEW_CATEGORY = 'new';

export interface ItemFields {
  name: string;
  description: string;
  price: string;
  category_id: Uuid;
  new_category: string;
  photo_url: string | null;
  available: boolean;
}

export type ItemValues = Omit<ItemFields, 'new_category'>;

export function fieldsOf(
  item: MenuItem | undefined,
  defaultCategory: Uuid,
): ItemFields {
  return {
    name: item?.name ?? '',
    description: item?.description ?? '',
    price: item?.price ?? '',
    category_id: item?.category_id ?? defaultCategory,
    new_category: '',
    photo_url: item?.photo_url ?? null,
    available: item?.available ?? true,
  };
}

export function cleanValues({
  new_category,
  ...fields
}: ItemFields): ItemValues {
  return {
    ...fields,
    name: clean(parseItemName, fields.name),
    description: clean(parseDescription, fields.description),
    price: clean(parsePrice, fields.price),
  };
}

/** Only what was edited here, so that saving can't undo a change made on another device. */
export function editedValues(
  values: ItemValues,
  edited: Partial<Record<keyof ItemValues, boolean>>,
): Partial<ItemValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field]) => edited[field as keyof ItemValues],
    ),
  );
}
