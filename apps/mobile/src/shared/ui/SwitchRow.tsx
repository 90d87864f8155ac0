import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { palette, usePalette } from '../theme';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the touch target; the switch only shows the state. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const colors = usePalette();
  return (
    <Touchable
      className="flex-row items-center gap-3 py-2.5"
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <RowLabel label={label} description={description} />
      <View className="pointer-events-none" aria-hidden>
        <Switch
          value={value}
          thumbColor={palette.light.canvas}
          trackColor={{ true: colors.primary, false: colors['content-secondary'] }}
        />
      </View>
    </Touchable>
  );
}
