import { useEffect, type ComponentType, type ReactNode } from 'react';
import { usePalette } from '~/shared/theme';

/** In a browser, NativeWind's dark class does not follow the system theme, so this sets the tokens. */
export function withBrowserTheme(Root: ComponentType): ComponentType {
  return function ThemedRoot(): ReactNode {
    const colors = usePalette();
    useEffect(() => {
      for (const [token, color] of Object.entries(colors))
        document.body.style.setProperty(`--color-${token}`, color);
    }, [colors]);
    return <Root />;
  };
}
