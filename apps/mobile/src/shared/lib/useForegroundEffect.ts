import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `runEffect` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(runEffect: () => unknown): void {
  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runEffect();
    });
    return () => subscription.remove();
  }, [runEffect]);
}
