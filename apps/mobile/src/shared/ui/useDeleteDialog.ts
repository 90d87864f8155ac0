import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { useConfirmDialog } from './useConfirmDialog';

export function useDeleteDialog(
  name: string,
  onDelete: () => unknown
): { dialog: ReactNode; confirmDeletion(): void } {
  const { t } = useTranslation();
  const { dialog, openDialog } = useConfirmDialog();
  return {
    dialog,
    confirmDeletion: () =>
      openDialog({
        title: t('common.deleteTitle', { name }),
        message: t('common.deleteMessage'),
        confirmLabel: t('common.delete'),
        onConfirm: onDelete,
      }),
  };
}
