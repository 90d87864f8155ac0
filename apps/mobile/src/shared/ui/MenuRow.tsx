import type { ReactNode } from 'react';
import type { Tone } from './AppText';
import { Badge } from './Badge';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface MenuRowProps extends Action {
  description?: string;
  icon?: IconName;
  badge?: string;
  tone?: Tone;
}

export function MenuRow({
  label,
  description,
  icon,
  badge,
  tone,
  onPress,
}: MenuRowProps): ReactNode {
  return (
    <Touchable
      className="flex-row items-center gap-3 py-2.5"
      aria-label={label}
      aria-valuetext={badge ?? description}
      onPress={onPress}>
      {icon && <Icon name={icon} tone={tone} />}
      <RowLabel label={label} description={description} tone={tone} />
      {badge !== undefined && <Badge label={badge} tone="accent" />}
      <Icon name="chevron-forward" tone="content-secondary" size={18} />
    </Touchable>
  );
}
