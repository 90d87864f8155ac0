import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '~/shared/theme';

export function RootStack(): ReactNode {
  const colors = usePalette();

  function buildSheetOptions(heightFraction: number): NativeStackNavigationOptions {
    return {
      presentation: 'formSheet',
      sheetAllowedDetents: [heightFraction],
      sheetCornerRadius: 20,
      contentStyle: { backgroundColor: colors.sheet },
    };
  }

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="sheet/options" options={buildSheetOptions(0.6)} />
      <Stack.Screen name="sheet/search" options={buildSheetOptions(0.88)} />
      <Stack.Screen name="sheet/rate" options={buildSheetOptions(0.85)} />
    </Stack>
  );
}
