import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Scanner, ScannerViewProps } from '~/shared/services';
import { Chip } from '~/shared/ui';

const SAMPLE_BARCODES = ['7590000000013', '2000000000015'];

function ScannerView({ onBarcode }: ScannerViewProps): ReactNode {
  return (
    <View className="flex-1 flex-row items-center justify-center gap-2">
      {SAMPLE_BARCODES.map((barcode) => (
        <Chip key={barcode} label={barcode} onPress={() => onBarcode(barcode, 'ean13')} />
      ))}
    </View>
  );
}

export const fakeScanner: Scanner = { requestPermission: async () => true, ScannerView };
