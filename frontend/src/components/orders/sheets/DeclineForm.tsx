import { LIMITS, textParser } from '@food-delivery/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useProfile } from '@/hooks/useAccount';
import { useAppSelector } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import type { Dictionary } from '@/locales';
import { useSellOutItemMutation } from '@/store/queries/menu';
import { selectStore } from '@/store/storesSlice';
import type { OrderFormProps } from './OrderSheets';
import { SoldOutChoice, type SoldOut } from './SoldOutChoice';

type Preset = keyof Dictionary['orders']['decline']['reasons'];

const PRESETS: Record<'rejected' | 'cancelled' | 'admin', Preset[]> = {
  rejected: ['soldOut', 'tooBusy', 'closing', 'request', 'other'],
  cancelled: ['soldOut', 'tooBusy', 'customerAsked', 'other'],
  admin: ['noAnswer', 'customerAsked', 'noCourier', 'other'],
};
const parseReason = textParser(LIMITS.reason);

type DeclineFormProps = OrderFormProps & { to: 'rejected' | 'cancelled' };

export function DeclineForm({ order, send, to }: DeclineFormProps) {
  const { decline } = useText().orders;
  const offline = useOffline();
  const admin = useProfile()?.role === 'admin';
  const mayEditMenu = useAppSelector(
    (state) => selectStore(state, order.store_id)?.status === 'approved',
  );
  const [sellOut] = useSellOutItemMutation();
  const [soldOut, setSoldOut] = useState<SoldOut>({
    itemIds: [],
    until: 'end_of_service',
  });

  const form = useForm({
    defaultValues: { preset: null as Preset | null, reason: '' },
  });
  const preset = useController({
    control: form.control,
    name: 'preset',
    rules: { required: decline.choose },
  });
  const offersSoldOut = preset.field.value === 'soldOut' && mayEditMenu;

  const save = useSubmit(form, async (values) => {
    // The menu first: the sheet closes as soon as the order moves, and could not show a failure after that.
    for (const id of offersSoldOut ? soldOut.itemIds : []) {
      await sellOut({
        id,
        store_id: order.store_id,
        until: soldOut.until,
      }).unwrap();
    }
    const reason =
      values.preset && values.preset !== 'other'
        ? decline.reasons[values.preset]
        : clean(parseReason, values.reason);
    await send(order, { to, reason });
  });

  return (
    <>
      <ChoiceChips
        showLabel
        label={decline.reason}
        options={PRESETS[admin ? 'admin' : to].map((value) => ({
          value,
          label: decline.reasons[value],
        }))}
        value={preset.field.value}
        onChange={preset.field.onChange}
        error={preset.fieldState.error?.message}
      />
      {preset.field.value === 'other' && (
        <TextField
          control={form.control}
          name="reason"
          label={decline.ownWords}
          parser={parseReason}
          counter={LIMITS.reason}
          multiline
          autoFocus
        />
      )}
      {offersSoldOut && (
        <SoldOutChoice order={order} value={soldOut} onChange={setSoldOut} />
      )}
      <Text variant="small">{decline.shown}</Text>
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        large
        variant="danger"
        label={decline[to].confirm}
        busy={save.busy}
        disabled={offline}
        onPress={save.submit}
      />
    </>
  );
}
