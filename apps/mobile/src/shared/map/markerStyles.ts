import palette from '../theme/palette.json';

/** Markers are drawn in a square of this size, and look the same in both themes. */
export const MARKER_SIZE = 36;
export const MARKER_OUTLINE_COLOR = palette.light.canvas;
export const CLUSTER_COLOR = palette.light.info;

/** Each status also has its own glyph, so that colour is never the only signal. */
export const STATUS_MARKER_STYLES = {
  active: { color: palette.light.accent, glyphPath: 'M11 18.5l5 5 9-10', sfSymbol: 'checkmark' },
  closed_temp: {
    color: palette.light.warning,
    glyphPath: 'M14.5 12v12m7-12v12',
    sfSymbol: 'pause.fill',
  },
  out_of_service: {
    color: palette.light.danger,
    glyphPath: 'M13 13l10 10m0-10L13 23',
    sfSymbol: 'xmark',
  },
  unknown: {
    color: palette.light['content-secondary'],
    glyphPath: 'M14 14.5a4 4 0 1 1 4 4v1m0 5.5v.1',
    sfSymbol: 'questionmark',
  },
};

const CLUSTER_THRESHOLDS = [100, 50, 25, 10];

/** Android markers are bundled images, so large counts share a label. */
export function getClusterLabel(stationCount: number): string {
  const threshold = CLUSTER_THRESHOLDS.find((minCount) => stationCount >= minCount);
  return threshold ? `${threshold}+` : String(stationCount);
}
