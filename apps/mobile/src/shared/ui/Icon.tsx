import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { usePalette } from '../theme';
import type { Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'content', size = 22 }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
