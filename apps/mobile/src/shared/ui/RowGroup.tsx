import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="rounded-2xl bg-card px-4 py-1.5">{children}</View>;
}
