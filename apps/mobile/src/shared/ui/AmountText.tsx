import type { ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '../lib/useLayoutSize';
import { TONE_CLASSES, type Tone } from './AppText';

// Every glyph of IBM Plex Mono is 0.6 em wide. The excess absorbs pixel rounding.
const GLYPH_WIDTH_EM = 0.62;
const MIN_FONT_SIZE = 11;
const FONT_SIZES = { small: 16, medium: 20, large: 24, result: 32, hero: 40 };

interface AmountTextProps {
  children: string;
  size?: keyof typeof FONT_SIZES;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  accessibilityLabel?: string;
  /** In a row, pass a class such as `flex-1`, so that the width does not depend on the text. */
  className?: string;
}

/** Shrinks to fit its container, and wraps below the minimum size. It never truncates. */
export function AmountText({
  children,
  size = 'medium',
  tone = 'content',
  align = 'left',
  accessibilityLabel,
  className,
}: AmountTextProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const preferredSize = FONT_SIZES[size] * useWindowDimensions().fontScale;
  const fittingSize =
    width > 0 ? Math.floor(width / (children.length * GLYPH_WIDTH_EM)) : preferredSize;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(preferredSize, fittingSize));

  return (
    <View className={className} onLayout={handleLayout}>
      <Text
        className={`font-mono ${TONE_CLASSES[tone]}`}
        style={{ fontSize, textAlign: align }}
        allowFontScaling={false}
        accessibilityLabel={accessibilityLabel}>
        {children}
      </Text>
    </View>
  );
}
