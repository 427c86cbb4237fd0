import { parsePassword, type Profile } from '@food-delivery/domain';
import { useForm } from 'react-hook-form';
import { Doorway } from '@/components/shell/Doorway';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { LoadingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAppDispatch } from '@/hooks/useAppState';
import { useGateCheck } from '@/hooks/useGateCheck';
import { useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { signOut } from '@/store/session';

type GateScreenProps = { profile: Profile };

export function GateScreen({ profile }: GateScreenProps) {
  const { accounts } = useText();
  const words = accounts.gate;
  const dispatch = useAppDispatch();
  const { method, start, failures, triesLeft, askDevice, tryPassword } =
    useGateCheck(profile);

  return (
    <Doorway
      icon={method === 'device' ? 'fingerprint-pattern' : 'lock'}
      title={words.title}
      message={method && words[method]}
    >
      <Text variant="strong" align="center">
        {profile.email}
      </Text>
      <InlineError error={method && failures > 0 && words.failed(triesLeft)} />
      <InlineError error={start.error ?? askDevice.error} onRetry={start.run} />
      {!method && !start.error && <LoadingState />}
      {method === 'device' && (
        <Button
          large
          label={words.unlock}
          busy={askDevice.busy}
          onPress={askDevice.run}
        />
      )}
      {method === 'password' && <PasswordCheck onTry={tryPassword} />}
      <Button
        variant="quiet"
        label={accounts.signOut}
        onPress={() => dispatch(signOut())}
      />
    </Doorway>
  );
}

type PasswordCheckProps = { onTry: (password: string) => Promise<void> };

function PasswordCheck({ onTry }: PasswordCheckProps) {
  const { accounts } = useText();
  const form = useForm({ defaultValues: { password: '' } });
  const check = useSubmit(form, ({ password }) => onTry(password));
  return (
    <>
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={accounts.password}
        parser={parsePassword}
        returnKeyType="go"
        onSubmitEditing={() => void check.submit()}
      />
      <InlineError error={check.error} onRetry={check.submit} />
      <Button
        label={accounts.gate.unlock}
        busy={check.busy}
        onPress={check.submit}
      />
    </>
  );
}
