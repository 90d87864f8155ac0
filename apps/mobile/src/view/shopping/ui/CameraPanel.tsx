import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { EmptyState, RowGroup, showToast, SwitchRow } from '~/shared/ui';
import { useDistinctBarcodes } from '../model/useDistinctBarcodes';

export function CameraPanel({
  isCompact,
  onBarcode,
}: {
  isCompact: boolean;
  onBarcode(barcode: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { ScannerView, requestPermission } = useServices().scanner;
  const isFocused = useIsFocused();
  const [isCameraOn, setIsCameraOn] = useState(false);
  const handleScan = useDistinctBarcodes(onBarcode);
  useFocusEffect(useCallback(() => () => setIsCameraOn(false), []));

  function openManualEntry(): void {
    showToast(t('shopping.cameraUnavailable'));
    router.replace('/item');
  }

  async function toggleCamera(shouldTurnOn: boolean): Promise<void> {
    if (shouldTurnOn && !(await requestPermission())) openManualEntry();
    else setIsCameraOn(shouldTurnOn);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow label={t('shopping.camera')} value={isCameraOn} onChange={toggleCamera} />
      </RowGroup>
      {isCameraOn && isFocused && (
        <View
          className={`overflow-hidden rounded-2xl bg-card ${isCompact ? 'h-24' : 'min-h-56 grow'}`}>
          <ScannerView onBarcode={handleScan} onError={openManualEntry} />
        </View>
      )}
      {!isCameraOn && !isCompact && (
        <EmptyState
          icon="videocam-off-outline"
          title={t('shopping.cameraOff')}
          message={t('shopping.cameraHelp')}
        />
      )}
    </>
  );
}
