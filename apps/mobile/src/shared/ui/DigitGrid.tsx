import { PLATE_DIGITS } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { DigitTile } from './DigitTile';
import { Touchable } from './Touchable';

interface DigitGridProps {
  role: 'radio' | 'checkbox';
  selectedDigits: (number | null)[];
  onPressDigit(digit: number): void;
}

export function DigitGrid({ role, selectedDigits, onPressDigit }: DigitGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {PLATE_DIGITS.map((digit) => (
        <Touchable
          key={digit}
          className="grow basis-1/6"
          role={role}
          aria-label={t('plate.digit', { digit })}
          aria-checked={selectedDigits.includes(digit)}
          onPress={() => onPressDigit(digit)}>
          <DigitTile
            digit={digit}
            isHighlighted={selectedDigits.includes(digit)}
            className="grow"
          />
        </Touchable>
      ))}
    </View>
  );
}
