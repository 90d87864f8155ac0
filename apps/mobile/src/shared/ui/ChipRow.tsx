import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Scrolls horizontally, across the screen's gutters. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}>
      {children}
    </ScrollView>
  );
}
