import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountText } from './AmountText';

/** One total in several units. The first line is the large one. */
export function TotalLines({
  lines,
  className,
}: {
  lines: string[];
  className?: string;
}): ReactNode {
  return (
    <View className={className} accessible aria-live="polite">
      {lines.map((line, index) => (
        <AmountText
          key={index}
          align="right"
          size={index === 0 ? 'large' : 'small'}
          tone={index === 0 ? 'content' : 'content-secondary'}>
          {line}
        </AmountText>
      ))}
    </View>
  );
}
