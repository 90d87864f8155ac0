import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', tone: 'on-primary' },
  secondary: { background: 'bg-control', tone: 'content' },
  danger: { background: 'bg-danger-muted', tone: 'danger' },
  disabled: { background: 'bg-control', tone: 'content-secondary' },
} as const;

export interface Action {
  label: string;
  onPress(): unknown;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactNode {
  const colors = usePalette();
  const { background, tone } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 ${background} ${className}`}
      style={{ minHeight: 52 }}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}>
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <AppText variant="label" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
