import type { Coordinates } from '@morocota/core';
import type { MapCamera } from './types';

export const TILE_SIZE = 256;
const MIN_ZOOM = 4;
const MAX_ZOOM = 19;

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

// The Mercator scale at the camera's latitude, applied to the whole view.
function getPointsPerDegree(camera: MapCamera): { x: number; y: number } {
  const x = (TILE_SIZE * 2 ** camera.zoom) / 360;
  return { x, y: x / Math.cos((camera.lat * Math.PI) / 180) };
}

/** Returns the offset in points from the centre of the view. */
export function projectPosition(
  { lat, lng }: Coordinates,
  camera: MapCamera
): { x: number; y: number } {
  const scale = getPointsPerDegree(camera);
  return { x: (lng - camera.lng) * scale.x, y: (camera.lat - lat) * scale.y };
}

export function unprojectOffset(x: number, y: number, camera: MapCamera): Coordinates {
  const scale = getPointsPerDegree(camera);
  return { lat: camera.lat - y / scale.y, lng: camera.lng + x / scale.x };
}
