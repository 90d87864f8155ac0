import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useSetting } from '~/shared/settings';
import { usePalette, useResolvedColorScheme } from '~/shared/theme';

/** Applies the theme setting to NativeWind, the navigators, the status bar and the window. */
export function AppTheme({ children }: PropsWithChildren): ReactNode {
  const theme = useSetting('theme');
  const isDark = useResolvedColorScheme() === 'dark';
  const { accent, canvas, content, border, danger } = usePalette();

  useLayoutEffect(() => colorScheme.set(theme), [theme]);
  useLayoutEffect(() => void setBackgroundColorAsync(canvas), [canvas]);

  return (
    <ThemeProvider
      value={{
        ...DefaultTheme,
        dark: isDark,
        colors: {
          primary: accent,
          background: canvas,
          card: canvas,
          text: content,
          border,
          notification: danger,
        },
      }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
