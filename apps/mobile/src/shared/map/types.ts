import type { Coordinates, StationStatus } from '@morocota/core';

/** At `zoom`, the world is 256 × 2^zoom points wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export type MarkerSymbol =
  { status: StationStatus; countLabel?: undefined } | { status?: undefined; countLabel: string };

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
  symbol: MarkerSymbol;
}

export interface MapViewProps {
  /** The map moves to `camera` on mount, and whenever it receives a new object. */
  camera: MapCamera;
  size: MapSize;
  markers: MapMarker[];
  userPosition: Coordinates | null;
  colorScheme: 'light' | 'dark';
  onLoad(): void;
  /** Called when a movement ends. */
  onCameraChange(camera: MapCamera): void;
  onMarkerPress(markerId: string): void;
}
