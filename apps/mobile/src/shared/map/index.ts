export * from './GridMap';
export * from './MarkerGlyph';
export * from './markerStyles';
export * from './projection';
export type * from './types';
