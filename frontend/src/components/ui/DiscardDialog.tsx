import { useText } from '@/hooks/useText';
import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = { onDiscard: () => void; onKeep: () => void };

/** The question before unsaved changes are thrown away. */
export function DiscardDialog({ onDiscard, onKeep }: DiscardDialogProps) {
  const { discard } = useText().common;
  return (
    <ConfirmDialog
      open
      danger
      title={discard.title}
      message={discard.message}
      confirmLabel={discard.confirm}
      cancelLabel={discard.keep}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
