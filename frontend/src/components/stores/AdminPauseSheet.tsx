import {
  ISLANDS,
  LIMITS,
  textParser,
  type Island,
} from '@food-delivery/domain';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';

const parseReason = textParser(LIMITS.reason);

type PauseValues = { island: Island | null; reason: string };

type AdminPauseSheetProps = {
  askIsland?: boolean;
  onPause: (values: PauseValues) => unknown;
  onClose: () => void;
};

export function AdminPauseSheet({
  askIsland,
  onPause,
  onClose,
}: AdminPauseSheetProps) {
  const { common, hours } = useText();
  const words = hours.admin;
  const form = useForm<PauseValues>({
    defaultValues: { island: null, reason: '' },
  });
  const save = useSubmit(form, async ({ island, reason }) => {
    await onPause({ island, reason: clean(parseReason, reason) });
    onClose();
  });

  return (
    <Sheet
      open
      title={askIsland ? words.pauseIsland : words.pauseStore}
      onClose={onClose}
    >
      {askIsland && (
        <Controller
          control={form.control}
          name="island"
          rules={{ required: words.chooseIsland }}
          render={({ field, fieldState }) => (
            <ChoiceChips
              showLabel
              label={words.island}
              options={ISLANDS.map((value) => ({
                value,
                label: common.islands[value],
              }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={words.reason}
        hint={words.reasonHint}
        placeholder={words.reasonExample}
        parser={parseReason}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Button label={words.confirm} busy={save.busy} onPress={save.submit} />
    </Sheet>
  );
}
