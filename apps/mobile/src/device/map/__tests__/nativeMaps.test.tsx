import { act, render, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GridMap } from '~/shared/map';
import { AppleMap } from '../AppleMap';
import { GoogleMap } from '../GoogleMap';
import { selectMapView } from '../selectMapView';

const mockNativeMap = { props: null, setCameraPosition: jest.fn(), selectMarker: jest.fn() };

jest.mock('expo-maps', () => {
  function View(props) {
    Object.assign(mockNativeMap, { props });
    require('react').useImperativeHandle(props.ref, () => mockNativeMap);
    return null;
  }
  const namespace = { View, MapColorScheme: { LIGHT: 'LIGHT', DARK: 'DARK' } };
  return { AppleMaps: namespace, GoogleMaps: namespace };
});
jest.mock('expo-image', () => ({
  Image: { loadAsync: async (_source, options) => ({ options }) },
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const PROPS = {
  camera: { lat: 10, lng: -66, zoom: 12 },
  size: { width: 512, height: 600 },
  markers: [
    { id: '1', lat: 10.1, lng: -66.1, title: 'E/S Uno', symbol: { status: 'out_of_service' } },
    { id: 'cluster-2', lat: 10, lng: -66, title: '12', symbol: { countLabel: '10+' } },
  ],
  userPosition: null,
  colorScheme: 'dark',
  onLoad: jest.fn(),
  onCameraChange: jest.fn(),
  onMarkerPress: jest.fn(),
};

async function renderMap(MapView) {
  const view = render(<MapView {...PROPS} />);
  await waitFor(() => expect(mockNativeMap.props.markers).toHaveLength(2));
  return view;
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['GoogleMap', GoogleMap, 12],
  ['AppleMap', AppleMap, 11],
])('%s', (_name, MapView, nativeZoom) => {
  const nativeCamera = { coordinates: { latitude: 10, longitude: -66 }, zoom: nativeZoom };

  it('passes the camera and the dark colour scheme', async () => {
    await renderMap(MapView);

    expect(mockNativeMap.props).toMatchObject({
      cameraPosition: nativeCamera,
      colorScheme: 'DARK',
    });
  });

  it('does not enable the location layer without a position', async () => {
    await renderMap(MapView);

    expect(mockNativeMap.props.properties.isMyLocationEnabled).toBe(false);
  });

  it('moves to a new request for the same camera', async () => {
    const { rerender } = await renderMap(MapView);

    rerender(<MapView {...PROPS} camera={{ ...PROPS.camera }} />);

    expect(mockNativeMap.setCameraPosition.mock.calls).toEqual([[nativeCamera]]);
  });

  it('reports a movement in our zoom scale', async () => {
    await renderMap(MapView);

    act(() => mockNativeMap.props.onCameraMove(nativeCamera));

    await waitFor(() => expect(PROPS.onCameraChange).toHaveBeenCalledWith(PROPS.camera));
  });

  it('reports a marker tap by id', async () => {
    await renderMap(MapView);

    mockNativeMap.props.onMarkerClick({ id: '1' });

    expect(PROPS.onMarkerPress).toHaveBeenCalledWith('1');
  });
});

it('GoogleMap gives every marker an image', async () => {
  await renderMap(GoogleMap);

  expect(mockNativeMap.props.markers.map((marker) => marker.icon.options.maxWidth)).toEqual([
    72, 72,
  ]);
});

it('GoogleMap reports only the last frame of a movement', async () => {
  await renderMap(GoogleMap);

  [13, 14, 15].forEach((zoom) => mockNativeMap.props.onCameraMove({ coordinates: {}, zoom }));

  await waitFor(() =>
    expect(PROPS.onCameraChange.mock.calls).toEqual([[{ lat: 10, lng: -66, zoom: 15 }]])
  );
});

it('AppleMap marks a status with a colour and symbol, and a cluster with its count', async () => {
  await renderMap(AppleMap);

  expect(mockNativeMap.props.markers).toMatchObject([
    { tintColor: '#B92A30', systemImage: 'xmark' },
    { monogram: '10+' },
  ]);
});

it.each([
  ['ios', '17.6', false, GridMap],
  ['ios', '18.0', false, AppleMap],
  ['android', 30, false, GridMap],
  ['android', 30, true, GoogleMap],
])(
  'on %s %s with hasGoogleMapsApiKey=%s, selects %p',
  (os, version, hasGoogleMapsApiKey, expected) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    Constants.expoConfig.extra = { hasGoogleMapsApiKey };

    expect(selectMapView()).toBe(expected);
  }
);
