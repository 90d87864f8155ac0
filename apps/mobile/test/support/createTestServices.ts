import { createElement } from 'react';
import { View } from 'react-native';
import { GridMap } from '~/shared/map';
import type { Services } from '~/shared/services';
import { createFakeLocation } from '../fakes/createFakeLocation';
import { createFakePush } from '../fakes/createFakePush';
import { network } from './network';

export function createTestServices(initialToken: string | null = null): Services {
  let storedToken = initialToken;
  return {
    config: { apiUrl: network.url, donationAddresses: [] },
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    MapView: GridMap,
    push: createFakePush(),
    backgroundTask: { setEnabled: jest.fn() },
    scanner: {
      requestPermission: jest.fn(async () => true),
      ScannerView: (props) => createElement(View, { ...props, testID: 'camera' }),
    },
    sharing: { shareText: jest.fn(), shareJsonFile: jest.fn(), pickTextFile: jest.fn() },
    location: createFakeLocation({ permission: 'undetermined' }),
  };
}
