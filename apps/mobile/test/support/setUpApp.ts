import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { setUpNetwork } from './network';
import { setUpQueryTimers } from './queryTimers';
import { setUpServer } from './setUpServer';
import { setTime } from './time';

export function setDeviceLocale(regionCode: string, timeZone: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'es', regionCode }]);
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

/** Starts each test with empty storage and an empty server, on Friday 2027-01-08 at 10:00 in Caracas. */
export function setUpApp() {
  configure({ asyncUtilTimeout: 10_000 });
  setUpQueryTimers();
  setUpServer();
  setUpNetwork();

  beforeEach(async () => {
    // Real responses arrive at any time, so their updates cannot be wrapped in act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
    setDeviceLocale('VE', 'America/Caracas');
    await setTime('2027-01-08T10:00:00-04:00');
    await AsyncStorage.clear();
  });
}
