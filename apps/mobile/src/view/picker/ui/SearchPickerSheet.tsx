import type { ReactNode } from 'react';
import { PickerSheet } from './PickerSheet';

export function SearchPickerSheet(): ReactNode {
  return <PickerSheet isSearchable />;
}
