import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { useGoBack } from '../lib/useGoBack';
import { useConfirmDialog } from './useConfirmDialog';

/** Asks before Back discards typed text. Render `dialog`, and call `closeScreen` after a save. */
export function useDiscardGuard(hasChanges: boolean): { dialog: ReactNode; closeScreen(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { dialog, openDialog } = useConfirmDialog();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, ({ data }) => {
    openDialog({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  useEffect(() => {
    if (isClosing) goBack();
  }, [isClosing, goBack]);

  return { dialog, closeScreen: () => setIsClosing(true) };
}
