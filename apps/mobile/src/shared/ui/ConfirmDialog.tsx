import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useTranslation } from '../i18n';
import { AppText } from './AppText';
import { Button } from './Button';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): unknown;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Confirmation & { onClose(): void }): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <View className="flex-1 justify-center bg-scrim p-5">
        <View className="gap-3 rounded-[20px] bg-sheet p-5" testID="confirm-dialog" aria-modal>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText tone="content-secondary" className="mb-2">
            {message}
          </AppText>
          <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
