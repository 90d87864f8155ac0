import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onBack`. Without `onBack`, the button keeps its default effect. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
