import type { Coordinates } from '@morocota/core';
import type { CameraPosition } from 'expo-maps';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { MapCamera } from '~/shared/map';

export function convertCoordinates({ lat, lng }: Coordinates): {
  latitude: number;
  longitude: number;
} {
  return { latitude: lat, longitude: lng };
}

interface NativeCamera<NativeMap> {
  mapRef: RefObject<NativeMap | null>;
  initialPosition: CameraPosition;
  readCamera(event: Required<CameraPosition>): MapCamera;
}

/**
 * `zoomOffset` is our zoom minus the native zoom. Later moves use the ref, because the
 * `cameraPosition` prop ignores a request that equals the previous one.
 */
export function useNativeCamera<
  NativeMap extends { setCameraPosition(position: CameraPosition): void },
>(camera: MapCamera, zoomOffset: number): NativeCamera<NativeMap> {
  const mapRef = useRef<NativeMap>(null);
  const [initialCamera] = useState(camera);

  useEffect(() => {
    if (camera !== initialCamera)
      mapRef.current?.setCameraPosition({
        coordinates: convertCoordinates(camera),
        zoom: camera.zoom - zoomOffset,
      });
  }, [camera, initialCamera, zoomOffset]);

  return {
    mapRef,
    initialPosition: {
      coordinates: convertCoordinates(initialCamera),
      zoom: initialCamera.zoom - zoomOffset,
    },
    readCamera: ({ coordinates: { latitude = camera.lat, longitude = camera.lng }, zoom }) => ({
      lat: latitude,
      lng: longitude,
      zoom: zoom + zoomOffset,
    }),
  };
}
