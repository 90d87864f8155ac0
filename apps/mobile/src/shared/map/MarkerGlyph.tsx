import { memo, type ReactNode } from 'react';
import { Circle, Path, Svg, Text as SvgText } from 'react-native-svg';
import {
  CLUSTER_COLOR,
  MARKER_OUTLINE_COLOR,
  MARKER_SIZE,
  STATUS_MARKER_STYLES,
} from './markerStyles';
import type { MarkerSymbol } from './types';

export const MarkerGlyph = memo(function MarkerGlyph({
  status,
  countLabel,
  size = MARKER_SIZE,
}: MarkerSymbol & { size?: number }): ReactNode {
  const style = status && STATUS_MARKER_STYLES[status];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARKER_SIZE} ${MARKER_SIZE}`}>
      <Circle
        cx={18}
        cy={18}
        r={17}
        fill={style?.color ?? CLUSTER_COLOR}
        stroke={MARKER_OUTLINE_COLOR}
        strokeWidth={2}
      />
      {style ? (
        <Path
          d={style.glyphPath}
          fill="none"
          stroke={MARKER_OUTLINE_COLOR}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        <SvgText
          x={18}
          y={22.5}
          textAnchor="middle"
          fontSize={13}
          fontWeight="bold"
          fontFamily="sans-serif"
          fill={MARKER_OUTLINE_COLOR}>
          {countLabel}
        </SvgText>
      )}
    </Svg>
  );
});
