import { parseDisputeText, type Dispute } from '@food-delivery/domain';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAppDispatch } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { saveDisputeChange } from '@/store/queries/disputes';

type DisputeNotesProps = { dispute: Dispute };

export function DisputeNotes({ dispute }: DisputeNotesProps) {
  const { disputes } = useText();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const form = useForm({ defaultValues: { note: '' } });
  const save = useSubmit(form, async ({ note }) => {
    await dispatch(
      saveDisputeChange(dispute.id, { note: clean(parseDisputeText, note) }),
    );
    form.reset();
  });
  const drafting = form.watch('note').trim() !== '';
  // A draft stays in view when a colleague closes the dispute.
  const writable = dispute.status !== 'closed' || drafting;
  if (!writable && !dispute.admin_notes) return null;

  return (
    <Card title={disputes.notes}>
      {dispute.admin_notes !== '' && (
        <Block>
          <Text selectable>{dispute.admin_notes}</Text>
        </Block>
      )}
      {writable && (
        <>
          <TextField
            multiline
            control={form.control}
            name="note"
            label={disputes.newNote}
            hint={disputes.notesHint}
            parser={parseDisputeText}
          />
          <InlineError error={save.error} onRetry={save.submit} />
          <Button
            variant="secondary"
            icon="sticky-note"
            label={disputes.addNote}
            busy={save.busy}
            disabled={offline}
            onPress={save.submit}
          />
          <DiscardGuard when={drafting} />
        </>
      )}
    </Card>
  );
}
