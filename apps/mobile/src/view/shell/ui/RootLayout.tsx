import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSetting } from '~/shared/settings';
import { ToastHost } from '~/shared/ui';
import { SetupAssistant } from '~/widget/setup-assistant';
import { useIsAppReady } from '../model/useIsAppReady';
import { AppEffects } from './AppEffects';
import { AppTheme } from './AppTheme';
import { RootStack } from './RootStack';

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const isReady = useIsAppReady();
  const isOnboarded = useSetting('onboarded');

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <AppEffects />
          {isOnboarded ? <RootStack /> : <SetupAssistant />}
          <ToastHost />
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
