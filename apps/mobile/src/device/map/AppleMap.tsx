import { AppleMaps } from 'expo-maps';
import { useEffect, type ReactNode } from 'react';
import {
  CLUSTER_COLOR,
  STATUS_MARKER_STYLES,
  TILE_SIZE,
  type MapMarker,
  type MapViewProps,
} from '~/shared/map';
import { convertCoordinates, useNativeCamera } from './useNativeCamera';

function convertMarker(marker: MapMarker): AppleMaps.Marker {
  const { status, countLabel } = marker.symbol;
  const style = status && STATUS_MARKER_STYLES[status];
  return {
    id: marker.id,
    title: marker.title,
    coordinates: convertCoordinates(marker),
    tintColor: style?.color ?? CLUSTER_COLOR,
    systemImage: style?.sfSymbol,
    monogram: countLabel,
  };
}

export function AppleMap({
  camera,
  size,
  markers,
  userPosition,
  colorScheme,
  onLoad,
  onCameraChange,
  onMarkerPress,
}: MapViewProps): ReactNode {
  // On iOS, zoom 0 fits the world in the view's width instead of in one tile.
  const { mapRef, initialPosition, readCamera } = useNativeCamera<AppleMaps.MapView>(
    camera,
    Math.log2(size.width / TILE_SIZE)
  );
  // Apple Maps has no load event, and draws the markers on its own grid when tiles fail.
  useEffect(onLoad, [onLoad]);

  function handleMarkerClick({ id }: AppleMaps.Marker): void {
    // A selected marker does not report another tap.
    mapRef.current?.selectMarker(undefined);
    if (id) onMarkerPress(id);
  }

  return (
    <AppleMaps.View
      ref={mapRef}
      style={size}
      cameraPosition={initialPosition}
      colorScheme={AppleMaps.MapColorScheme[colorScheme === 'dark' ? 'DARK' : 'LIGHT']}
      markers={markers.map(convertMarker)}
      properties={{ isMyLocationEnabled: userPosition !== null, selectionEnabled: false }}
      uiSettings={{ myLocationButtonEnabled: false, togglePitchEnabled: false }}
      onCameraMove={(event) => onCameraChange(readCamera(event))}
      onMarkerClick={handleMarkerClick}
    />
  );
}
