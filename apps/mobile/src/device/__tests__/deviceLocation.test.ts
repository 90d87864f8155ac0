import * as Location from 'expo-location';
import { deviceLocation } from '../deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(async () => []),
}));

function stubPosition(accuracy, mocked) {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 10, longitude: -66, accuracy }, mocked });
}

it.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await deviceLocation.getPermission()).toBe(expected);
});

it.each([
  [true, true],
  [undefined, false],
])('maps mocked=%s to isMocked=%s', async (mocked, isMocked) => {
  stubPosition(12, mocked);

  expect(await deviceLocation.getPreciseFix()).toEqual({
    lat: 10,
    lng: -66,
    accuracyMeters: 12,
    isMocked,
  });
});

it.each([null, 0, -1])('treats the accuracy %s as unusable', async (accuracy) => {
  stubPosition(accuracy, false);

  expect((await deviceLocation.getPreciseFix()).accuracyMeters).toBe(Infinity);
});

it('does not open a system dialog for a recent position', async () => {
  stubPosition(12, false);

  await deviceLocation.getRecentPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: 3,
    mayShowUserSettingsDialog: false,
  });
});

it('returns no country when the geocoder finds no address', async () => {
  expect(await deviceLocation.getCountry({ lat: 12, lng: -66 })).toBeNull();
});
