import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type Tone } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function ValueRow({ label, value, tone }: ValueRowProps): ReactNode {
  return (
    <View
      className="flex-row flex-wrap items-center justify-between gap-x-3"
      accessible
      aria-label={`${label}: ${value}`}>
      <AppText tone="content-secondary">{label}</AppText>
      <AppText variant="label" tone={tone} className="shrink grow text-right">
        {value}
      </AppText>
    </View>
  );
}
