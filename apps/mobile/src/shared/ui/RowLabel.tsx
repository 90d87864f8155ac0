import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type Tone } from './AppText';

interface RowLabelProps {
  label: string;
  description?: string;
  tone?: Tone;
}

export function RowLabel({ label, description, tone }: RowLabelProps): ReactNode {
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {description ? <AppText variant="caption">{description}</AppText> : null}
    </View>
  );
}
