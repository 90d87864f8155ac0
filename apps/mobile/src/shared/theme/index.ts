import { useColorScheme } from 'react-native';
import { useSetting } from '../settings';
import palette from './palette.json';

export { palette };
export type ColorScheme = keyof typeof palette;
export type ColorToken = keyof typeof palette.light;

export function useResolvedColorScheme(): ColorScheme {
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}

/** For props that take a colour value, such as SVG and navigator options. Views use `className`. */
export function usePalette(): Record<ColorToken, string> {
  return palette[useResolvedColorScheme()];
}
