import type { UploadPurpose } from '@food-delivery/domain';
import { useEffect } from 'react';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Photo } from './Photo';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { Row } from './Stack';

type PhotoFieldProps = {
  label: string;
  purpose: UploadPurpose;
  urls: readonly string[];
  onChange: (urls: string[]) => void;
  max?: number;
  optional?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Lets the form hold its Save button while a photo is on its way. Must be stable. */
  onBusy?: (busy: boolean) => void;
};

export function PhotoField({
  purpose,
  urls,
  onChange,
  max = 1,
  disabled,
  onBusy,
  ...frame
}: PhotoFieldProps) {
  const { photo } = useText().common;
  const single = max === 1;
  const upload = usePhotoUpload(purpose, (url) =>
    onChange(single ? [url] : [...urls, url]),
  );
  const action = upload.busy
    ? photo.uploading
    : single && urls.length > 0
      ? photo.change
      : photo.add;

  useEffect(() => onBusy?.(upload.busy), [onBusy, upload.busy]);

  return (
    <FieldFrame {...frame}>
      <Row wrap>
        {urls.map((url, index) => {
          const name = single ? frame.label : `${frame.label} ${index + 1}`;
          return (
            <Row key={url} gap="xs">
              <Photo url={url} label={name} size={80} />
              <IconButton
                icon="trash"
                label={photo.remove(name)}
                disabled={disabled}
                onPress={() => onChange(urls.filter((other) => other !== url))}
              />
            </Row>
          );
        })}
        {(single || urls.length < max) && (
          <Button
            variant="secondary"
            icon="camera"
            label={action}
            aria-label={`${frame.label}: ${action}`}
            busy={upload.busy}
            disabled={disabled}
            onPress={upload.choose}
          />
        )}
      </Row>
      <InlineError error={upload.error} onRetry={upload.retry} />
      <PhotoSourceSheet upload={upload} />
    </FieldFrame>
  );
}
