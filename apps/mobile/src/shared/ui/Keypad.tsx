import { NUMBER_SEPARATORS, type KeypadKey } from '@morocota/core';
import { memo, type ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { useFormatters, useTranslation } from '../i18n';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIGIT_ROWS: KeypadKey[][] = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
];
const SIDE_KEYS: KeypadKey[] = ['backspace', '*', '-', '+'];
// The height that the rest of the calculator needs. The four rows of keys share the remainder.
const RESERVED_HEIGHT = 520;
const MAX_KEY_HEIGHT = 72;

interface KeypadProps {
  hasTripleZeroKey: boolean;
  onKeyPress(key: KeypadKey): void;
}

export const Keypad = memo(function Keypad({
  hasTripleZeroKey,
  onKeyPress,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const keyHeight = Math.max(
    48,
    Math.min(MAX_KEY_HEIGHT, (useWindowDimensions().height - RESERVED_HEIGHT) / 4)
  );
  const lastRow: KeypadKey[] = hasTripleZeroKey ? ['.', '0', '000', 'clear'] : ['.', '0', 'clear'];
  const symbols: Partial<Record<KeypadKey, string>> = {
    '.': NUMBER_SEPARATORS[language].decimal,
    '*': '×',
    '-': '−',
    clear: 'C',
  };
  const spokenNames: Partial<Record<KeypadKey, string>> = {
    '.': t('calculator.keys.separator'),
    '*': t('calculator.keys.multiply'),
    '-': t('calculator.keys.subtract'),
    '+': t('calculator.keys.add'),
    clear: t('calculator.keys.clear'),
    backspace: t('calculator.keys.backspace'),
  };

  function renderKey(key: KeypadKey): ReactNode {
    const isSideKey = SIDE_KEYS.includes(key);
    return (
      <Touchable
        key={key}
        className={`items-center justify-center rounded-2xl ${isSideKey ? 'bg-control' : 'flex-1 bg-card'}`}
        style={{ height: keyHeight }}
        aria-label={spokenNames[key] ?? key}
        onPress={() => onKeyPress(key)}>
        {key === 'backspace' ? (
          <Icon name="backspace-outline" tone="accent" size={24} />
        ) : (
          <Text
            className={`font-mono ${key === '000' ? 'text-heading' : 'text-title'} ${isSideKey ? 'text-accent' : 'text-content'}`}
            maxFontSizeMultiplier={1.3}>
            {symbols[key] ?? key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View className="flex-row gap-1.5">
      <View className="flex-1 gap-1.5">
        {[...DIGIT_ROWS, lastRow].map((row) => (
          <View key={row[0]} className="flex-row gap-1.5">
            {row.map(renderKey)}
          </View>
        ))}
      </View>
      <View className="w-[22%] gap-1.5">{SIDE_KEYS.map(renderKey)}</View>
    </View>
  );
});
