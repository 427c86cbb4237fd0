import {
  formatPhone,
  ISLANDS,
  LIMITS,
  parsePhone,
  textParser,
  type Island,
  type NewStore,
  type Store,
} from '@food-delivery/domain';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { InlineError } from '@/components/ui/InlineError';
import { PhotoField } from '@/components/ui/PhotoField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';

const PARSERS = {
  name: textParser(LIMITS.storeName),
  address: textParser(LIMITS.address),
  category: textParser(LIMITS.storeCategory),
};

type StoreValues = Omit<Required<NewStore>, 'island'> & {
  island: Island | null;
};

function valuesOf(store: Store | undefined): StoreValues {
  return {
    name: store?.name ?? '',
    phone: formatPhone(store?.phone ?? ''),
    island: store?.island ?? null,
    address: store?.address ?? '',
    category: store?.category ?? '',
    logo_url: store?.logo_url ?? null,
    document_urls: store?.document_urls ?? [],
  };
}

type StoreFormProps = {
  title: string;
  back?: Href;
  /** The rejected store being corrected. */
  store?: Store;
  onSave: (details: NewStore) => Promise<void>;
};

export function StoreForm({ title, back, store, onSave }: StoreFormProps) {
  const { accounts, common } = useText();
  const words = accounts.onboarding;
  const form = useForm({ defaultValues: valuesOf(store) });
  const { control, formState } = form;
  const [logoBusy, setLogoBusy] = useState(false);
  const [documentBusy, setDocumentBusy] = useState(false);

  const save = useSubmit(form, ({ island, ...typed }) =>
    island
      ? onSave({
          ...typed,
          island,
          name: clean(PARSERS.name, typed.name),
          phone: clean(parsePhone, typed.phone),
          address: clean(PARSERS.address, typed.address),
          category: clean(PARSERS.category, typed.category),
        })
      : undefined,
  );

  return (
    <Screen
      title={title}
      subtitle={store?.name ?? ''}
      back={back}
      width="form"
      footer={
        <>
          <InlineError error={save.error} onRetry={save.submit} />
          <Button
            label={store ? words.resubmit : words.submit}
            busy={save.busy}
            disabled={logoBusy || documentBusy}
            onPress={save.submit}
          />
        </>
      }
    >
      {store?.rejection_reason ? (
        <InlineError error={store.rejection_reason} />
      ) : null}
      <Card title={words.details}>
        <Text variant="small">{words.intro}</Text>
        <TextField
          control={control}
          name="name"
          label={words.storeName}
          parser={PARSERS.name}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={accounts.phone}
          parser={parsePhone}
          placeholder="231-1234"
        />
        <Controller
          control={control}
          name="island"
          rules={{ required: words.chooseIsland }}
          render={({ field, fieldState }) => (
            <ChoiceChips
              showLabel
              label={words.island}
              options={ISLANDS.map((island) => ({
                value: island,
                label: common.islands[island],
              }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <TextField
          control={control}
          name="address"
          label={words.address}
          parser={PARSERS.address}
          autoComplete="street-address"
        />
        <TextField
          control={control}
          name="category"
          label={words.category}
          parser={PARSERS.category}
          placeholder={words.categoryExample}
        />
      </Card>
      <Card title={words.photos}>
        <Controller
          control={control}
          name="logo_url"
          render={({ field, fieldState }) => (
            <PhotoField
              optional
              label={words.logo}
              purpose="logo"
              urls={field.value ? [field.value] : []}
              onChange={([url]) => field.onChange(url ?? null)}
              onBusy={setLogoBusy}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="document_urls"
          render={({ field, fieldState }) => (
            <PhotoField
              optional
              label={words.documents}
              hint={words.documentsHint}
              purpose="document"
              max={LIMITS.photosPerRecord}
              urls={field.value}
              onChange={field.onChange}
              onBusy={setDocumentBusy}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <DiscardGuard when={formState.isDirty} />
    </Screen>
  );
}
