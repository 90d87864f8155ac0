import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useSession } from '~/shared/session';
import { hydrateStores } from './persistedStores';

/** True once the fonts, the stores and the session are loaded. None of them needs the network. */
export function useIsAppReady(): boolean {
  const { restoreSession } = useSession();
  const [areFontsLoaded, fontError] = useFonts({ IBMPlexMono_600SemiBold, ...Ionicons.font });
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void Promise.all([hydrateStores(), restoreSession()]).then(() => setIsHydrated(true));
  }, [restoreSession]);

  return isHydrated && (areFontsLoaded || fontError !== null);
}
