import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes this screen. A second call, as from a double tap, has no effect. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}
