import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ColorToken } from '../theme';

/** One value per x position. Null leaves a break in the line. */
export interface ChartSeries {
  values: (number | null)[];
  color: ColorToken;
}

export type Scale = ScaleLinear<number, number>;

export function createValueScale(seriesList: ChartSeries[], pixelRange: [number, number]): Scale {
  const values = seriesList.flatMap((series) => series.values).filter((value) => value !== null);
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const padding = minValue === maxValue ? Math.abs(minValue) / 100 || 1 : 0;
  return scaleLinear([minValue - padding, maxValue + padding], pixelRange);
}

export function buildLinePath({ values }: ChartSeries, xScale: Scale, yScale: Scale): string {
  const buildPath = line<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => xScale(index))
    .y((value) => yScale(value ?? 0));
  return buildPath(values) ?? '';
}
