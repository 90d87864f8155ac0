import { GoogleMaps, type CameraPosition } from 'expo-maps';
import { useEffect, useRef, type ReactNode } from 'react';
import type { MapViewProps } from '~/shared/map';
import { useMarkerImages } from './useMarkerImages';
import { convertCoordinates, useNativeCamera } from './useNativeCamera';

const CAMERA_IDLE_DELAY_MS = 150;
const UI_SETTINGS = {
  mapToolbarEnabled: false,
  myLocationButtonEnabled: false,
  zoomControlsEnabled: false,
  rotationGesturesEnabled: false,
  tiltGesturesEnabled: false,
};

export function GoogleMap({
  camera,
  size,
  markers,
  userPosition,
  colorScheme,
  onLoad,
  onCameraChange,
  onMarkerPress,
}: MapViewProps): ReactNode {
  const { mapRef, initialPosition, readCamera } = useNativeCamera<GoogleMaps.MapView>(camera, 0);
  const markerImages = useMarkerImages();
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  // Android reports every frame of a movement, and has no event for its end.
  function handleCameraMove(event: Required<CameraPosition>): void {
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => onCameraChange(readCamera(event)), CAMERA_IDLE_DELAY_MS);
  }

  // A marker without an image would be a red pin, which reads as "out of service".
  const nativeMarkers =
    markerImages &&
    markers.map((marker) => ({
      id: marker.id,
      title: marker.title,
      coordinates: convertCoordinates(marker),
      icon: markerImages.get(marker.symbol.status ?? marker.symbol.countLabel),
      anchor: { x: 0.5, y: 0.5 },
      showCallout: false,
    }));

  return (
    <GoogleMaps.View
      ref={mapRef}
      style={size}
      cameraPosition={initialPosition}
      colorScheme={GoogleMaps.MapColorScheme[colorScheme === 'dark' ? 'DARK' : 'LIGHT']}
      markers={nativeMarkers ?? []}
      properties={{ isMyLocationEnabled: userPosition !== null }}
      uiSettings={UI_SETTINGS}
      onMapLoaded={onLoad}
      onCameraMove={handleCameraMove}
      onMarkerClick={({ id }) => id && onMarkerPress(id)}
    />
  );
}
