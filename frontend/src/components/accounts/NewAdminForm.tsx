import {
  LIMITS,
  parseEmail,
  parsePassword,
  textParser,
} from '@food-delivery/domain';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/hooks/useAppState';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { createAdmin } from '@/services/accountService';
import { auditLogGrew } from '@/store/queries/accounts';

const parseName = textParser(LIMITS.personName);

type NewAdminFormProps = { onDone: () => void };

export function NewAdminForm({ onDone }: NewAdminFormProps) {
  const { accounts, common } = useText();
  const dispatch = useAppDispatch();
  const form = useForm({
    defaultValues: { full_name: '', email: '', password: '' },
  });
  const { control } = form;
  const save = useSubmit(form, async (typed) => {
    const { email } = await createAdmin({
      full_name: clean(parseName, typed.full_name),
      email: clean(parseEmail, typed.email),
      password: typed.password,
    });
    dispatch(auditLogGrew());
    showToast(accounts.profile.adminAdded(email));
    onDone();
  });

  return (
    <>
      <TextField
        control={control}
        name="full_name"
        label={accounts.name}
        parser={parseName}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={accounts.email}
        parser={parseEmail}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={accounts.password}
        hint={accounts.passwordHint(LIMITS.passwordMinLength)}
        parser={parsePassword}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Button label={common.save} busy={save.busy} onPress={save.submit} />
    </>
  );
}
