import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'text-display font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  label: 'text-body font-medium',
  body: 'text-body font-normal',
  caption: 'text-caption font-normal',
  strongCaption: 'text-caption font-medium',
};

export const TONE_CLASSES = {
  content: 'text-content',
  'content-secondary': 'text-content-secondary',
  'on-primary': 'text-on-primary',
  canvas: 'text-canvas',
  accent: 'text-accent',
  info: 'text-info',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = variant === 'caption' ? 'content-secondary' : 'content',
  className = '',
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`} {...props} />
  );
}
