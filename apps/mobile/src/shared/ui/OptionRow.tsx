import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  role?: keyof typeof ICONS;
  isChecked: boolean;
  onPress(): void;
  className?: string;
}

export function OptionRow({
  label,
  description,
  role = 'radio',
  isChecked,
  onPress,
  className = 'py-2.5',
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      className={`flex-row items-center gap-3 ${className}`}
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={onPress}>
      <RowLabel label={label} description={description} />
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        tone={isChecked ? 'accent' : 'content-secondary'}
        size={24}
      />
    </Touchable>
  );
}
