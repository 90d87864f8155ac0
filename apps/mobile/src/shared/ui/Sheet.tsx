import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHeader } from './SheetHeader';

/** The content of a `formSheet` route. iOS sizes a sheet's scroll view only when it is the root view. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView className="bg-sheet" nestedScrollEnabled testID="sheet">
      <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
        <SheetHeader title={title} />
        {children}
      </View>
    </ScrollView>
  );
}
