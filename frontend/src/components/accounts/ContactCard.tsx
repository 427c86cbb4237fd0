import {
  formatPhone,
  LIMITS,
  parseEmail,
  parsePhone,
  textParser,
  type Profile,
  type ProfileChanges,
} from '@food-delivery/domain';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { InlineError } from '@/components/ui/InlineError';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/hooks/useAppState';
import { clean, useSubmit } from '@/hooks/useSubmit';
import { useText } from '@/hooks/useText';
import { saveProfile } from '@/store/accountActions';

const PARSERS = {
  full_name: textParser(LIMITS.personName),
  email: parseEmail,
  phone: parsePhone,
};

function valuesOf({ full_name, email, phone }: Profile) {
  return { full_name, email, phone: formatPhone(phone) };
}

type ContactCardProps = { profile: Profile };

export function ContactCard({ profile }: ContactCardProps) {
  const { accounts, common } = useText();
  const dispatch = useAppDispatch();
  const form = useForm({
    values: valuesOf(profile),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;

  const save = useSubmit(form, async (typed) => {
    const changes: ProfileChanges = {};
    for (const name of ['full_name', 'email', 'phone'] as const) {
      if (dirtyFields[name])
        changes[name] = typed[name].trim() && clean(PARSERS[name], typed[name]);
    }
    form.reset(valuesOf(await dispatch(saveProfile(changes))), {
      keepDirtyValues: false,
    });
    showToast(common.saved);
  });

  return (
    <Card title={accounts.profile.details}>
      <TextField
        control={control}
        name="full_name"
        label={accounts.name}
        parser={PARSERS.full_name}
        autoComplete="name"
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={accounts.email}
        parser={PARSERS.email}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        optional
        label={accounts.phone}
        parser={PARSERS.phone}
      />
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        label={common.save}
        busy={save.busy}
        disabled={!isDirty}
        onPress={save.submit}
      />
      <DiscardGuard when={isDirty} />
    </Card>
  );
}
