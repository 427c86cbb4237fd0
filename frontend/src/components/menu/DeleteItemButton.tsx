import type { MenuItem } from '@food-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { useDeleteItemMutation } from '@/store/queries/menu';

type DeleteItemButtonProps = { item: MenuItem; disabled: boolean };

export function DeleteItemButton({ item, disabled }: DeleteItemButtonProps) {
  const { common, menu } = useText();
  const text = menu.editor;
  const [asking, setAsking] = useState(false);
  const [deleteItem] = useDeleteItemMutation();
  const remove = useAction(async () => {
    await deleteItem(item.id).unwrap();
    router.dismissTo('/vendor/menu');
  });

  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={common.delete}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        open={asking}
        title={text.deleteTitle(item.name)}
        message={text.deleteBody}
        confirmLabel={text.deleteConfirm}
        cancelLabel={text.keep}
        busy={remove.busy}
        error={remove.error}
        onConfirm={remove.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
