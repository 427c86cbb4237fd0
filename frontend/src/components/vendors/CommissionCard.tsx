import type { Store } from '@food-delivery/domain';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/hooks/useAppState';
import { useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { changeStore } from '@/store/accountActions';
import { percentFromRate, rateFromPercent } from './commissionRate';

type CommissionCardProps = { store: Store };

export function CommissionCard({ store }: CommissionCardProps) {
  const { common, vendors } = useText();
  const words = vendors.commission;
  const dispatch = useAppDispatch();
  const form = useForm({
    values: { commission_rate: percentFromRate(store.commission_rate) },
  });

  const save = useSubmit(form, async (typed) => {
    const rate = rateFromPercent(typed.commission_rate);
    if (rate === null)
      return form.setError('commission_rate', { message: words.invalid });
    await dispatch(changeStore(store.id, { commission_rate: rate }));
    form.reset({ commission_rate: percentFromRate(rate) });
    showToast(common.saved);
  });

  return (
    <Card title={words.title}>
      <TextField
        control={form.control}
        name="commission_rate"
        kind="money"
        label={words.label}
        hint={words.hint}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        variant="secondary"
        label={words.save}
        busy={save.busy}
        disabled={!form.formState.isDirty}
        onPress={save.submit}
      />
    </Card>
  );
}
