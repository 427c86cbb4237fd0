import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { signOut } from '@/store/session';
import { NewAdminForm } from './NewAdminForm';
import { PasswordForm } from './PasswordForm';

type AccountCardProps = { admin: boolean };

export function AccountCard({ admin }: AccountCardProps) {
  const { accounts } = useText();
  const words = accounts.profile;
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'password' | 'admin' | 'signOut' | null>(
    null,
  );
  const close = () => setOpen(null);
  const leave = useAction(() => dispatch(signOut()));

  return (
    <Card title={words.security}>
      <Button
        variant="secondary"
        icon="key-round"
        label={words.changePassword}
        onPress={() => setOpen('password')}
      />
      {admin && (
        <Button
          variant="secondary"
          icon="user-plus"
          label={words.addAdmin}
          onPress={() => setOpen('admin')}
        />
      )}
      <Button
        variant="danger"
        icon="log-out"
        label={accounts.signOut}
        onPress={() => setOpen('signOut')}
      />

      <Sheet
        open={open === 'password'}
        title={words.changePassword}
        onClose={close}
      >
        <PasswordForm onDone={close} />
      </Sheet>
      <Sheet open={open === 'admin'} title={words.addAdmin} onClose={close}>
        <NewAdminForm onDone={close} />
      </Sheet>
      <ConfirmDialog
        open={open === 'signOut'}
        title={words.signOutTitle}
        message={admin ? words.signOutAdmin : words.signOutVendor}
        confirmLabel={accounts.signOut}
        busy={leave.busy}
        error={leave.error}
        onConfirm={leave.run}
        onCancel={close}
      />
    </Card>
  );
}
