import { SECOND_MS } from '@morocota/core';
import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { GridMap, type MapViewProps } from '~/shared/map';
import { useServices } from '~/shared/services';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the device's map, or `GridMap` once that has not called `handleLoad` within 10 seconds. */
export function useMapView(): { MapView: ComponentType<MapViewProps>; handleLoad(): void } {
  const { MapView } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return {
    MapView: hasTimedOut ? GridMap : MapView,
    handleLoad: useCallback(() => setIsLoaded(true), []),
  };
}
