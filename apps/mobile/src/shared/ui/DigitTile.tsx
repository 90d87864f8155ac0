import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function DigitTile({
  digit,
  isHighlighted,
  className = 'w-9',
}: {
  digit: number;
  isHighlighted: boolean;
  className?: string;
}): ReactNode {
  return (
    <View
      className={`min-h-10 items-center justify-center rounded-xl border ${isHighlighted ? 'border-on-primary bg-primary' : 'border-border bg-canvas'} ${className}`}>
      <AppText variant="heading" tone={isHighlighted ? 'on-primary' : 'content'}>
        {digit}
      </AppText>
    </View>
  );
}
