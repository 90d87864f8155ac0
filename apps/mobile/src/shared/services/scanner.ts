import type { ComponentType } from 'react';

export interface ScannerViewProps {
  /** Called repeatedly while a code is in view. */
  onBarcode(data: string, type: string): void;
  onError(): void;
}

export interface Scanner {
  requestPermission(): Promise<boolean>;
  /** The camera is on while this is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
