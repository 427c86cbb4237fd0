import { LIMITS, parsePassword } from '@food-delivery/domain';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { changePassword } from '@/services/accountService';

type PasswordFormProps = { onDone: () => void };

export function PasswordForm({ onDone }: PasswordFormProps) {
  const { accounts, common } = useText();
  const words = accounts.profile;
  const form = useForm({
    defaultValues: { current_password: '', new_password: '' },
  });
  const save = useSubmit(form, async (change) => {
    await changePassword(change);
    showToast(words.passwordChanged);
    onDone();
  });

  return (
    <>
      <Text variant="small">{words.changeWarning}</Text>
      <TextField
        control={form.control}
        name="current_password"
        kind="password"
        label={words.currentPassword}
        parser={parsePassword}
      />
      <TextField
        control={form.control}
        name="new_password"
        kind="newPassword"
        label={words.newPassword}
        hint={accounts.passwordHint(LIMITS.passwordMinLength)}
        parser={parsePassword}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Button label={common.save} busy={save.busy} onPress={save.submit} />
    </>
  );
}
