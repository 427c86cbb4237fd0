import {
  DISPUTE_OUTCOMES,
  formatMoney,
  parseRefund,
  toCents,
  type Dispute,
  type DisputeOutcome,
} from '@food-delivery/domain';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { toFailure } from '@/services/failure';
import { saveDisputeChange } from '@/store/queries/disputes';

type Values = { outcome: DisputeOutcome | null; refund_amount: string };
type ResolveFormProps = { dispute: Dispute };

export function ResolveForm({ dispute }: ResolveFormProps) {
  const { disputes } = useText();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const form = useForm<Values>({
    defaultValues: { outcome: null, refund_amount: '' },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'outcome',
    rules: { required: disputes.chooseOutcome },
  });
  const most = formatMoney(dispute.refundable);

  const save = useSubmit(form, async ({ outcome, refund_amount: typed }) => {
    if (!outcome) return;
    const refund_amount =
      outcome === 'partial_refund' ? clean(parseRefund, typed) : undefined;
    if (refund_amount && toCents(refund_amount) > toCents(dispute.refundable))
      return form.setError(
        'refund_amount',
        { message: disputes.refundBounds(most) },
        { shouldFocus: true },
      );
    try {
      await dispatch(
        saveDisputeChange(dispute.id, {
          status: 'resolved',
          outcome,
          refund_amount,
        }),
      );
    } catch (thrown) {
      // This form is about to give way to the outcome that was saved first.
      if (toFailure(thrown).status !== 409) throw thrown;
      showToast(disputes.alreadyResolved);
    }
  });

  return (
    <>
      <ChoiceChips
        showLabel
        label={disputes.outcome}
        options={DISPUTE_OUTCOMES.map((value) => ({
          value,
          label: disputes.outcomes[value],
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {field.value === 'partial_refund' && (
        <TextField
          control={form.control}
          name="refund_amount"
          kind="money"
          label={disputes.refundAmount}
          hint={disputes.refundable(most)}
          parser={parseRefund}
        />
      )}
      {field.value === 'full_refund' && (
        <Text variant="strong">{disputes.fullRefund(most)}</Text>
      )}
      <Text variant="small">{disputes.resolveHint}</Text>
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        icon="check"
        label={disputes.resolve}
        busy={save.busy}
        disabled={offline}
        onPress={save.submit}
      />
    </>
  );
}
