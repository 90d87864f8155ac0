import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { createRootComponent } from '~/createRootComponent';
import { useRateDateStore } from '~/entity/calculator';
import { useLocationStore } from '~/shared/location';
import type { Services } from '~/shared/services';
import type { Settings } from '~/shared/settings';
import { useExpressionStore } from '~/view/calculator/model/expressionStore';
import { PERSISTED_STORES } from '~/view/shell/model/persistedStores';
import { createTestServices } from './createTestServices';

interface RenderOptions {
  url?: string;
  /** Null is a fresh install. Otherwise the setup assistant is complete. */
  settings?: Partial<Settings> | null;
  /** Values of persisted stores, by key. */
  stores?: Record<string, unknown>;
  services?: Partial<Services>;
  token?: string;
}

let currentServices: Services;

function resetMemory() {
  const memoryStores = [
    ...PERSISTED_STORES.map((store) => store.useStore),
    useExpressionStore,
    useRateDateStore,
    useLocationStore,
  ];
  memoryStores.forEach((store) => store.setState(store.getInitialState(), true));
}

async function launchApp(url: string) {
  resetMemory();
  const Root = createRootComponent(currentServices, getMockContext('./src/app'));
  // expo-router reads the launch URL from expo-linking on iOS, and from React Native on Android.
  const deepLink = `morocota:/${url}`;
  jest.requireMock('expo-linking').getLinkingURL = () => deepLink;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(deepLink);
  render(<Root />);
  await screen.findAllByTestId('screen', { includeHiddenElements: true });
}

/** Renders the whole app, and returns the services that it was given. */
export async function renderApp({
  url = '/',
  settings = {},
  stores,
  services,
  token,
}: RenderOptions = {}) {
  const storedValues = {
    ...(settings && { settings: { onboarded: true, ...settings } }),
    ...stores,
  };
  for (const [key, value] of Object.entries(storedValues)) {
    await AsyncStorage.setItem(key, JSON.stringify({ version: 1, value }));
  }
  currentServices = { ...createTestServices(token), ...services };
  await launchApp(url);
  return currentServices;
}

export function stopApp() {
  screen.unmount();
  resetMemory();
}

/** Starts the app again with empty memory, and the same storage and services. */
export async function restartApp(url = '/') {
  screen.unmount();
  await launchApp(url);
}
