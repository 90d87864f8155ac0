import type { Coordinates, Station } from '@morocota/core';
import Supercluster from 'supercluster';
import { TILE_SIZE, unprojectOffset, type MapCamera, type MapSize } from '~/shared/map';

const MAX_MARKER_COUNT = 200;
const CLUSTER_RADIUS = 40;
const MAX_CLUSTER_ZOOM = 17;
// Markers just outside the view are included, so that a short pan shows no empty edge.
const VIEW_FRACTION_PER_SIDE = 0.75;

export type StationIndex = Supercluster<{ station: Station }>;

export type StationCluster = Coordinates & { id: string } & (
    { station: Station } | { station?: undefined; stationCount: number; expansionZoom: number }
  );

export function createStationIndex(stations: Station[]): StationIndex {
  const index: StationIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    stations.map((station) => ({
      type: 'Feature',
      properties: { station },
      geometry: { type: 'Point', coordinates: [station.lng, station.lat] },
    }))
  );
}

export function listVisibleClusters(
  index: StationIndex,
  camera: MapCamera,
  { width, height }: MapSize
): StationCluster[] {
  const southWest = unprojectOffset(
    -width * VIEW_FRACTION_PER_SIDE,
    height * VIEW_FRACTION_PER_SIDE,
    camera
  );
  const northEast = unprojectOffset(
    width * VIEW_FRACTION_PER_SIDE,
    -height * VIEW_FRACTION_PER_SIDE,
    camera
  );
  const bounds: [number, number, number, number] = [
    southWest.lng,
    southWest.lat,
    northEast.lng,
    northEast.lat,
  ];

  let zoom = Math.floor(camera.zoom);
  let features = index.getClusters(bounds, zoom);
  while (features.length > MAX_MARKER_COUNT) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }

  return features.map(({ properties, geometry }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!('cluster' in properties))
      return { id: properties.station.id, lat, lng, station: properties.station };
    return {
      id: `cluster-${properties.cluster_id}`,
      lat,
      lng,
      stationCount: properties.point_count,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    };
  });
}
