import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import type { StoreControls } from '../storage';
import { Notice } from './Notice';
import { showToast } from './ToastHost';
import { useConfirmDialog } from './useConfirmDialog';

/** Reports user data that could not be read or written, with the way to recover. */
export function StorageNotice({ store }: { store: StoreControls }): ReactNode {
  const { t } = useTranslation();
  const status = store.useStatus();
  const { dialog, openDialog } = useConfirmDialog();
  if (status === 'loading' || status === 'ready') return null;

  function confirmRestart(): void {
    openDialog({
      title: t('storage.restartTitle'),
      message: t('storage.restartMessage'),
      confirmLabel: t('common.continue'),
      onConfirm: () =>
        store.replaceUnreadableValue().catch(() => showToast(t('storage.saveFailed'))),
    });
  }

  const actions = {
    unsaved: { label: t('common.retry'), onPress: store.saveValue },
    unreadable: { label: t('storage.restart'), onPress: confirmRestart },
    newer_version: undefined,
  };

  return (
    <>
      <Notice tone="danger" message={t(`storage.${status}`)} action={actions[status]} />
      {dialog}
    </>
  );
}
