import type { ReactNode } from 'react';
import type { Tone } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  label,
  onPress,
  icon,
  tone,
}: Action & { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <Touchable className="w-12 items-center justify-center" aria-label={label} onPress={onPress}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}
