import { LIMITS, parseDisputeText, type Uuid } from '@food-delivery/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { PhotoField } from '@/components/ui/PhotoField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAppDispatch } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { reportProblem } from '@/store/queries/disputes';

type Values = { reason: string; photo_urls: string[] };
type ReportProblemProps = {
  orderId: Uuid;
  /** False while the order has an unresolved dispute. */
  allowed: boolean;
};

/** The form lives outside its sheet, so closing the sheet loses nothing. */
export function ReportProblem({ orderId, allowed }: ReportProblemProps) {
  const { disputes } = useText();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [open, setOpen] = useState(false);
  const [uploading, setUploading] = useState(false);
  const form = useForm<Values>({
    defaultValues: { reason: '', photo_urls: [] },
  });
  const photos = useController({ control: form.control, name: 'photo_urls' });
  const save = useSubmit(form, async ({ reason, photo_urls }) => {
    await dispatch(
      reportProblem({
        order_id: orderId,
        reason: clean(parseDisputeText, reason),
        photo_urls,
      }),
    );
    form.reset();
    setOpen(false);
  });

  return (
    <>
      {allowed && (
        <Button
          variant="secondary"
          icon="flag"
          label={disputes.report}
          disabled={offline}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet open={open} title={disputes.report} onClose={() => setOpen(false)}>
        <TextField
          multiline
          control={form.control}
          name="reason"
          label={disputes.whatHappened}
          parser={parseDisputeText}
        />
        <PhotoField
          optional
          label={disputes.photos}
          purpose="evidence"
          max={LIMITS.photosPerRecord}
          urls={photos.field.value}
          onChange={photos.field.onChange}
          error={photos.fieldState.error?.message}
          onBusy={setUploading}
        />
        <InlineError
          error={save.error}
          onRetry={allowed ? save.submit : undefined}
        />
        <Button
          label={disputes.sendReport}
          busy={save.busy}
          disabled={offline || uploading}
          onPress={save.submit}
        />
      </Sheet>
    </>
  );
}
