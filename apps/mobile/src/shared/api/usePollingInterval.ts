import { useIsFocused } from 'expo-router';

/** Returns a query's `refetchInterval`, which is off while another screen covers this one. */
export function usePollingInterval(intervalMs: number): number | false {
  return useIsFocused() ? intervalMs : false;
}
