import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { Button } from './Button';
import { useDeleteDialog } from './useDeleteDialog';

interface DeleteButtonProps {
  /** What the confirmation dialog asks about. */
  name: string;
  label?: string;
  onDelete(): unknown;
}

export function DeleteButton({ name, label, onDelete }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { dialog, confirmDeletion } = useDeleteDialog(name, onDelete);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={label ?? t('common.delete')}
        onPress={confirmDeletion}
      />
      {dialog}
    </>
  );
}
