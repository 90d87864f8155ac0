import type { ReactNode } from 'react';
import { AppText, type Tone } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  onPress,
  icon,
  tone = 'accent',
}: Action & { icon?: IconName; tone?: Tone }): ReactNode {
  return (
    <Touchable
      className="min-w-12 flex-row items-center gap-1.5"
      aria-label={label}
      onPress={onPress}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
