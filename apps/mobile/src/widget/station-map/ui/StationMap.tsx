import type { Station } from '@morocota/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useLayoutSize } from '~/shared/lib/useLayoutSize';
import { usePosition } from '~/shared/location';
import { getClusterLabel, type MapCamera, type MapMarker } from '~/shared/map';
import { useResolvedColorScheme } from '~/shared/theme';
import {
  createStationIndex,
  listVisibleClusters,
  type StationCluster,
} from '../model/stationClusters';
import { useMapView } from '../model/useMapView';
import { MapControls } from './MapControls';
import { MapLegend } from './MapLegend';

// A native map reports slightly less than the requested zoom, which would keep a cluster closed.
const EXPANSION_ZOOM_MARGIN = 0.3;

/** The map returns to `homeCamera` whenever it receives a new object. */
export function StationMap({
  stations,
  homeCamera,
}: {
  stations: Station[];
  homeCamera: MapCamera;
}): ReactNode {
  const { t } = useTranslation();
  const { MapView, handleLoad } = useMapView();
  const userPosition = usePosition();
  const colorScheme = useResolvedColorScheme();
  const [size, handleLayout] = useLayoutSize();
  const [cameras, setCameras] = useState({
    home: homeCamera,
    requested: homeCamera,
    visible: homeCamera,
  });
  if (cameras.home !== homeCamera) moveCamera(homeCamera);

  const index = useMemo(() => createStationIndex(stations), [stations]);
  const clusters = listVisibleClusters(index, cameras.visible, size);

  function moveCamera(camera: MapCamera): void {
    setCameras({ home: homeCamera, requested: camera, visible: camera });
  }

  function buildMarker(cluster: StationCluster): MapMarker {
    const { id, lat, lng } = cluster;
    if (!cluster.station)
      return {
        id,
        lat,
        lng,
        title: `${t('fuel.stations')}: ${cluster.stationCount}`,
        symbol: { countLabel: getClusterLabel(cluster.stationCount) },
      };
    const { name, status } = cluster.station;
    return {
      id,
      lat,
      lng,
      title: `${name}, ${t(`station.statuses.${status}`)}`,
      symbol: { status },
    };
  }

  function handleMarkerPress(markerId: string): void {
    const cluster = clusters.find(({ id }) => id === markerId);
    if (cluster?.station) router.navigate(`/station/${cluster.id}`);
    else if (cluster)
      moveCamera({
        lat: cluster.lat,
        lng: cluster.lng,
        zoom: cluster.expansionZoom + EXPANSION_ZOOM_MARGIN,
      });
  }

  return (
    <>
      <View className="flex-1 overflow-hidden" onLayout={handleLayout} testID="map-area">
        {size.width > 0 && (
          <MapView
            camera={cameras.requested}
            size={size}
            markers={clusters.map(buildMarker)}
            userPosition={userPosition}
            colorScheme={colorScheme}
            onLoad={handleLoad}
            onCameraChange={(visible) => setCameras((current) => ({ ...current, visible }))}
            onMarkerPress={handleMarkerPress}
          />
        )}
        <MapControls camera={cameras.visible} onMoveCamera={moveCamera} />
      </View>
      <MapLegend />
    </>
  );
}
