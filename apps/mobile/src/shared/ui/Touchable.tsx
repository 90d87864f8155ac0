import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { playHaptic } from './playHaptic';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): unknown;
}

/** The base of every control: it scales when pressed and gives haptic feedback. */
export function Touchable({
  onPress,
  className = '',
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  function handlePress(): void {
    playHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      className={`min-h-12 scale-100 active:scale-[0.97] ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
