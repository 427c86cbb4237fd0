import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { InlineError } from './InlineError';
import { Row } from './Stack';
import { Text } from './Text';

type ConfirmDialogProps = {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  onCancel: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
};

export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  danger,
  busy,
  error,
}: ConfirmDialogProps) {
  const { common } = useText();
  if (!open) return null;
  return (
    <Dialog label={title} onClose={onCancel}>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? <Text>{message}</Text> : null}
      <InlineError error={error} onRetry={onConfirm} />
      <Row wrap>
        <Button
          grow
          variant={danger ? 'quiet' : 'secondary'}
          label={cancelLabel ?? common.cancel}
          onPress={onCancel}
        />
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
      </Row>
    </Dialog>
  );
}
