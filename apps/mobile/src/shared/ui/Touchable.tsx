import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { playHaptic } from './playHaptic';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress(): unknown;
}

/** The base of every control: it scales when pressed and gives haptic feedback. */
export function Touchable({
  onPress,
  className = '',
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const isHandlingPress = useRef(false);

  async function handlePress(): Promise<void> {
    if (isHandlingPress.current) return;
    isHandlingPress.current = true;
    playHaptic();
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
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
