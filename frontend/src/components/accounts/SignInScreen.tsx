import {
  parseEmail,
  parsePassword,
  type SignInRequest,
} from '@food-delivery/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Doorway } from '@/components/shell/Doorway';
import { HomeRedirect } from '@/components/shell/HomeRedirect';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useProfile } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppState';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { toFailure } from '@/services/failure';
import { signInWithPassword } from '@/store/accountActions';
import { SignedOutNotice } from './SignedOutNotice';

export function SignInScreen() {
  return useProfile() ? <HomeRedirect /> : <SignInForm />;
}

function SignInForm() {
  const { accounts } = useText();
  const words = accounts.signIn;
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const [unknown, setUnknown] = useState<SignInRequest | null>(null);
  const create = useAction((request: SignInRequest) =>
    dispatch(signInWithPassword(request)),
  );

  const signIn = useSubmit(form, async (typed) => {
    const request = {
      email: clean(parseEmail, typed.email),
      password: typed.password,
    };
    try {
      await dispatch(signInWithPassword({ ...request, existing_only: true }));
    } catch (thrown) {
      const { status } = toFailure(thrown);
      if (status === 401)
        form.setError(
          'password',
          { message: words.wrong },
          { shouldFocus: true },
        );
      // Asking first keeps a typo from making an account.
      else if (status === 404) setUnknown(request);
      else throw thrown;
    }
  });

  return (
    <Doorway message={words.message}>
      <SignedOutNotice />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={accounts.email}
        parser={parseEmail}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={accounts.password}
        parser={parsePassword}
        returnKeyType="go"
        onSubmitEditing={() => void signIn.submit()}
      />
      <InlineError error={signIn.error} onRetry={signIn.submit} />
      <Button label={words.action} busy={signIn.busy} onPress={signIn.submit} />
      <Text variant="small" align="center">
        {words.newHere}
      </Text>
      {unknown && (
        <ConfirmDialog
          open
          title={words.createTitle}
          message={words.createMessage(unknown.email)}
          confirmLabel={words.create}
          busy={create.busy}
          error={create.error}
          onConfirm={() => create.run(unknown)}
          onCancel={() => {
            create.reset();
            setUnknown(null);
          }}
        />
      )}
    </Doorway>
  );
}
