import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { cameraScanner } from '../cameraScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView: jest.fn(() => null),
}));

function renderCameraProps(onBarcode = jest.fn()) {
  render(<cameraScanner.ScannerView onBarcode={onBarcode} onError={jest.fn()} />);
  return jest.mocked(CameraView).mock.lastCall[0];
}

it('enables only the retail barcode types', () => {
  expect(renderCameraProps().barcodeScannerSettings.barcodeTypes).toEqual([
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
  ]);
});

it('reports the data and type of a scan', () => {
  const onBarcode = jest.fn();

  renderCameraProps(onBarcode).onBarcodeScanned({ data: '050000463916', type: 'ean13' });

  expect(onBarcode).toHaveBeenCalledWith('050000463916', 'ean13');
});

it('reports a denied permission', async () => {
  expect(await cameraScanner.requestPermission()).toBe(false);
});
