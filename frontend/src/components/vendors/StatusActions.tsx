import {
  LIMITS,
  textParser,
  type Store,
  type StoreStatusChange,
} from '@food-delivery/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { useOffline } from '@/hooks/useOffline';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { moveStore } from '@/store/accountActions';

const parseReason = textParser(LIMITS.reason);

type StatusActionsProps = { store: Store };

/** The moves that an admin can make from the store's present status. */
export function StatusActions({ store }: StatusActionsProps) {
  const { common, vendors } = useText();
  const { moves } = vendors;
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  const move = async (change: StoreStatusChange): Promise<void> => {
    await dispatch(moveStore(store.id, change));
    close();
    showToast(vendors.moved(store.name, common.storeStatus[change.to]));
  };
  const approve = useAction(() => move({ to: 'approved' }));
  const suspend = useAction(() => move({ to: 'suspended' }));

  if (store.status === 'rejected') return null;
  if (store.status === 'approved') {
    return (
      <>
        <Button
          variant="danger"
          icon="ban"
          label={moves.suspend}
          disabled={offline}
          onPress={() => setAsking(true)}
        />
        <ConfirmDialog
          open={asking}
          danger
          title={vendors.suspendTitle(store.name)}
          message={vendors.suspendMessage}
          confirmLabel={moves.suspend}
          busy={suspend.busy}
          error={suspend.error}
          onConfirm={suspend.run}
          onCancel={close}
        />
      </>
    );
  }

  const pending = store.status === 'pending';
  return (
    <>
      <InlineError error={approve.error} onRetry={approve.run} />
      <Row wrap>
        {pending && (
          <Button
            grow
            variant="secondary"
            icon="x"
            label={moves.reject}
            disabled={offline}
            onPress={() => setAsking(true)}
          />
        )}
        <Button
          grow
          icon="check"
          label={pending ? moves.approve : moves.reinstate}
          busy={approve.busy}
          disabled={offline}
          onPress={approve.run}
        />
      </Row>
      <Sheet
        open={asking && pending}
        title={vendors.rejectTitle(store.name)}
        onClose={close}
      >
        <RejectionForm
          onReject={(reason) => move({ to: 'rejected', reason })}
        />
      </Sheet>
    </>
  );
}

type RejectionFormProps = { onReject: (reason: string) => Promise<void> };

function RejectionForm({ onReject }: RejectionFormProps) {
  const { accounts, vendors } = useText();
  const form = useForm({ defaultValues: { reason: '' } });
  const save = useSubmit(form, ({ reason }) =>
    onReject(clean(parseReason, reason)),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="reason"
        multiline
        label={accounts.pending.reason}
        hint={vendors.rejectHint}
        parser={parseReason}
        counter={LIMITS.reason}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        label={vendors.moves.reject}
        busy={save.busy}
        onPress={save.submit}
      />
    </>
  );
}
