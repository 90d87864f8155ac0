import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSetting } from '~/shared/settings';
import { DigitTile } from '~/shared/ui';

export function PlateDigits({ digits }: { digits: number[] }): ReactNode {
  const plateDigit = useSetting('plateDigit');
  return (
    <View className="max-w-[50%] flex-row flex-wrap justify-end gap-1.5">
      {digits.map((digit) => (
        <DigitTile key={digit} digit={digit} isHighlighted={digit === plateDigit} />
      ))}
    </View>
  );
}
