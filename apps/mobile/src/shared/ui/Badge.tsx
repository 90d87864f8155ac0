import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export const MUTED_BACKGROUND_CLASSES = {
  'content-secondary': 'bg-control',
  accent: 'bg-accent-muted',
  info: 'bg-info-muted',
  warning: 'bg-warning-muted',
  danger: 'bg-danger-muted',
};

export type BadgeTone = keyof typeof MUTED_BACKGROUND_CLASSES;

export function Badge({
  label,
  tone = 'content-secondary',
}: {
  label: string;
  tone?: BadgeTone;
}): ReactNode {
  return (
    <View className={`max-w-full rounded-full px-2.5 py-0.5 ${MUTED_BACKGROUND_CLASSES[tone]}`}>
      <AppText variant="strongCaption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
