import type { Coordinates } from '@morocota/core';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTranslation } from '../i18n';
import { palette } from '../theme';
import { Touchable } from '../ui/Touchable';
import { MarkerGlyph } from './MarkerGlyph';
import { projectPosition } from './projection';
import type { MapSize, MapViewProps } from './types';
import { useGridCamera } from './useGridCamera';

const CELL_SIZE = 56;
const TOUCH_RADIUS = 24;

function buildGridPath(origin: { x: number; y: number }, { width, height }: MapSize): string {
  let path = '';
  for (let x = origin.x % CELL_SIZE; x < width; x += CELL_SIZE) path += `M${x} 0V${height}`;
  for (let y = origin.y % CELL_SIZE; y < height; y += CELL_SIZE) path += `M0 ${y}H${width}`;
  return path;
}

/** Draws the markers on a blank grid, where the native map cannot work. It loads no tiles. */
export function GridMap({
  camera: requestedCamera,
  size,
  markers,
  userPosition,
  colorScheme,
  onLoad,
  onCameraChange,
  onMarkerPress,
}: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const { camera, gesture } = useGridCamera(requestedCamera, onCameraChange);
  const colors = palette[colorScheme];
  useEffect(onLoad, [onLoad]);

  function getPoint(position: Coordinates): { x: number; y: number } {
    const { x, y } = projectPosition(position, camera);
    return { x: x + size.width / 2, y: y + size.height / 2 };
  }

  const userPoint = userPosition && getPoint(userPosition);
  return (
    <GestureDetector gesture={gesture}>
      <View
        style={{ ...size, overflow: 'hidden', backgroundColor: colors.card }}
        collapsable={false}
        testID="grid-map">
        <Svg {...size}>
          <Path d={buildGridPath(getPoint(requestedCamera), size)} stroke={colors.border} />
          {userPoint && (
            <Circle
              cx={userPoint.x}
              cy={userPoint.y}
              r={7}
              fill={colors.info}
              stroke={colors.info}
              strokeOpacity={0.25}
              strokeWidth={14}
              aria-label={t('station.ownPosition')}
            />
          )}
        </Svg>
        {markers.map((marker) => {
          const { x, y } = getPoint(marker);
          return (
            <Touchable
              key={marker.id}
              className="absolute w-12 items-center justify-center"
              style={{ left: x - TOUCH_RADIUS, top: y - TOUCH_RADIUS }}
              aria-label={marker.title}
              onPress={() => onMarkerPress(marker.id)}>
              <MarkerGlyph {...marker.symbol} />
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}
