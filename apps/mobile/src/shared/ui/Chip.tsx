import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const tone = isSelected ? 'canvas' : 'content';
  return (
    <Touchable
      className="min-w-12 shrink justify-center"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}>
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1 rounded-full px-3.5 ${isSelected ? 'bg-content' : 'bg-control'}`}>
        <AppText variant="strongCaption" tone={tone} className="shrink" numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}
