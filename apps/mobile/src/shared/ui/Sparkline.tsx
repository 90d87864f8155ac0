import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '../theme';
import { buildLinePath, createValueScale, type ChartSeries } from './chartGeometry';

const WIDTH = 104;
const HEIGHT = 36;

export function Sparkline({ series }: { series: ChartSeries }): ReactNode {
  const colors = usePalette();
  const xScale = scaleLinear([0, series.values.length - 1], [2, WIDTH - 2]);
  const path = buildLinePath(series, xScale, createValueScale([series], [HEIGHT - 2, 2]));
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={path}
          stroke={colors[series.color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}
