import { openSettings } from 'expo-linking';
import { useServices } from '../services';
import { refreshLocation, useLocationStore } from './locationStore';

/** Returns a function that asks for the permission, or opens the system settings if it is denied. */
export function useLocationRequest(): () => Promise<void> {
  const { location } = useServices();
  return async () => {
    if (useLocationStore.getState().permission === 'denied') return openSettings();
    await location.requestPermission();
    await refreshLocation(location);
  };
}
