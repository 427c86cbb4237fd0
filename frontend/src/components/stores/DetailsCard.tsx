import { Controller, type Control } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { PhotoField } from '@/components/ui/PhotoField';
import { TextField } from '@/components/ui/TextField';
import { useText } from '@/hooks/useText';
import { DETAIL_PARSERS, type DetailValues } from './useDetailsForm';

type DetailsCardProps = {
  control: Control<DetailValues>;
  /** While saving, since the reply replaces what the fields hold. */
  locked: boolean;
  onUploading: (uploading: boolean) => void;
};

export function DetailsCard({
  control,
  locked,
  onUploading,
}: DetailsCardProps) {
  const words = useText().hours.details;
  const field = (name: keyof typeof DETAIL_PARSERS) => ({
    control,
    name,
    parser: DETAIL_PARSERS[name],
    readOnly: locked,
  });
  return (
    <Card title={words.title}>
      <TextField
        {...field('min_order')}
        kind="money"
        label={words.minOrder}
        hint={words.minOrderHint}
      />
      <TextField
        {...field('usual_prep_minutes')}
        kind="number"
        label={words.prep}
        hint={words.prepHint}
      />
      <TextField {...field('phone')} kind="phone" label={words.phone} />
      <TextField {...field('name')} label={words.name} autoCapitalize="words" />
      <TextField
        {...field('address')}
        label={words.address}
        autoComplete="street-address"
      />
      <Controller
        control={control}
        name="logo_url"
        render={({ field: logo, fieldState }) => (
          <PhotoField
            optional
            label={words.logo}
            purpose="logo"
            urls={logo.value ? [logo.value] : []}
            onChange={([url]) => logo.onChange(url ?? null)}
            onBusy={onUploading}
            disabled={locked}
            error={fieldState.error?.message}
          />
        )}
      />
    </Card>
  );
}
