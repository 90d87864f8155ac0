import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useRegionFeatures } from '~/shared/location';
import { usePalette } from '~/shared/theme';
import { useNotificationLinks } from '~/widget/alerts';

export function RootStack(): ReactNode {
  const colors = usePalette();
  const { hasFuelTools } = useRegionFeatures();
  useNotificationLinks();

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
      <Stack.Protected guard={hasFuelTools}>
        <Stack.Screen name="map" />
        <Stack.Screen name="plate-schedule" />
        <Stack.Screen name="station/[id]/index" />
        <Stack.Screen name="station/[id]/report" />
      </Stack.Protected>
      <Stack.Screen name="sheet/options" options={buildSheetOptions(0.6)} />
      <Stack.Screen name="sheet/search" options={buildSheetOptions(0.88)} />
      <Stack.Screen name="sheet/rate" options={buildSheetOptions(0.85)} />
    </Stack>
  );
}
