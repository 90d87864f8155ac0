import { BARCODE_TYPES } from '@morocota/core';
import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import type { Scanner, ScannerViewProps } from '~/shared/services';

function ScannerView({ onBarcode, onError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: [...BARCODE_TYPES] }}
      onBarcodeScanned={({ data, type }) => onBarcode(data, type)}
      onMountError={onError}
    />
  );
}

export const cameraScanner: Scanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
