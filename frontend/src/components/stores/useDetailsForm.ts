import {
  formatPhone,
  LIMITS,
  parseAmount,
  parsePhone,
  parsePrepMinutes,
  textParser,
  type Store,
  type StoreChanges,
} from '@food-delivery/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAppDispatch } from '@/hooks/useAppState';
import { clean } from '@/hooks/useSubmit';
import { changeStore } from '@/store/accountActions';

export const DETAIL_PARSERS = {
  name: textParser(LIMITS.storeName),
  address: textParser(LIMITS.address),
  phone: parsePhone,
  min_order: parseAmount,
  usual_prep_minutes: parsePrepMinutes,
};

export type DetailValues = Record<keyof typeof DETAIL_PARSERS, string> &
  Pick<Store, 'logo_url'>;

function valuesOf(store: Store): DetailValues {
  return {
    name: store.name,
    address: store.address,
    phone: formatPhone(store.phone),
    min_order: store.min_order,
    usual_prep_minutes: String(store.usual_prep_minutes),
    logo_url: store.logo_url,
  };
}

export type DetailsForm = {
  form: UseFormReturn<DetailValues>;
  dirty: boolean;
  save: (typed: DetailValues) => Promise<void>;
  discard: () => void;
};

/** Fields that are not being edited follow the store live, and only edited ones are sent. */
export function useDetailsForm(store: Store): DetailsForm {
  const dispatch = useAppDispatch();
  const form = useForm({
    values: valuesOf(store),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const show = (saved: Store): void =>
    form.reset(valuesOf(saved), { keepDirtyValues: false });

  return {
    form,
    dirty: Object.values(dirtyFields).some(Boolean),
    async save(typed) {
      const changes: StoreChanges = dirtyFields.logo_url
        ? { logo_url: typed.logo_url }
        : {};
      for (const name of Object.keys(
        DETAIL_PARSERS,
      ) as (keyof typeof DETAIL_PARSERS)[]) {
        if (dirtyFields[name])
          Object.assign(changes, {
            [name]: clean<unknown>(DETAIL_PARSERS[name], typed[name]),
          });
      }
      show(await dispatch(changeStore(store.id, changes)));
    },
    discard: () => show(store),
  };
}
