import {
  LIMITS,
  parsePrepMinutes,
  suggestedPrepMinutes,
} from '@food-delivery/domain';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { InlineError } from '@/components/ui/InlineError';
import { TextField } from '@/components/ui/TextField';
import { useAppSelector } from '@/hooks/useAppState';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useOffline } from '@/hooks/useOffline';
import { useServerNow } from '@/hooks/useServerNow';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { selectStore } from '@/store/storesSlice';
import { CustomerNote } from '../OrderLines';
import { OrderSummary } from '../OrderCard';
import type { OrderFormProps } from './OrderSheets';

const PRESET_MINUTES = [10, 15, 20, 30];
const MINUTE_MS = 60_000;

export function AcceptForm({ order, send }: OrderFormProps) {
  const { orders: text } = useText();
  const time = useIslandTime();
  const now = useServerNow(MINUTE_MS);
  const offline = useOffline();
  const store = useAppSelector((state) => selectStore(state, order.store_id));
  const suggested = store ? [suggestedPrepMinutes(store)] : [];
  const presets = [...new Set([...PRESET_MINUTES, ...suggested])].sort(
    (a, b) => a - b,
  );

  const form = useForm({
    defaultValues: { prep_minutes: String(suggested[0] ?? '') },
  });
  const parsed = parsePrepMinutes(
    useWatch({ control: form.control, name: 'prep_minutes' }),
  );
  const minutes = parsed.ok ? parsed.value : null;
  const save = useSubmit(form, ({ prep_minutes }) =>
    send(order, {
      to: 'accepted',
      prep_minutes: clean(parsePrepMinutes, prep_minutes),
    }),
  );
  const hints = [
    minutes && text.accept.readyBy(time.time(now + minutes * MINUTE_MS)),
    store?.busy_minutes &&
      minutes === suggested[0] &&
      text.accept.busy(store.busy_minutes),
  ];

  return (
    <>
      <OrderSummary order={order} />
      <CustomerNote order={order} />
      <ChoiceChips
        showLabel
        label={text.accept.presets}
        options={presets.map((value) => ({
          value,
          label: text.minutes(value),
        }))}
        value={minutes}
        onChange={(value) =>
          form.setValue('prep_minutes', String(value), { shouldValidate: true })
        }
      />
      <TextField
        control={form.control}
        name="prep_minutes"
        kind="number"
        selectTextOnFocus
        parser={parsePrepMinutes}
        label={text.accept.minutes(
          LIMITS.prepMinutesMin,
          LIMITS.prepMinutesMax,
        )}
        hint={hints.filter(Boolean).join(' · ')}
        onSubmitEditing={() => void save.submit()}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        large
        label={minutes ? text.accept.confirm(minutes) : text.actions.accept}
        busy={save.busy}
        disabled={offline}
        onPress={save.submit}
      />
    </>
  );
}
