import type { CalendarDate } from '@morocota/core';
import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Circle, Line, Path, Svg, Text as SvgText } from 'react-native-svg';
import { useToday } from '../clock';
import { useFormatters, useTranslation } from '../i18n';
import { useLayoutSize } from '../lib/useLayoutSize';
import { usePalette } from '../theme';
import { buildLinePath, createValueScale, type ChartSeries } from './chartGeometry';

const LABEL_CHARACTER_WIDTH = 7;
const TICK_COUNT = 3;
const WEEK_LENGTH = 7;

interface LineChartProps {
  dates: CalendarDate[];
  seriesList: ChartSeries[];
  height: number;
  formatTick(value: string): string;
  selectedIndex: number;
  onSelectIndex(index: number): void;
  accessibilityLabel: string;
}

/** A daily chart. Touching it, or adjusting it with a screen reader, selects a date. */
export function LineChart({
  dates,
  seriesList,
  height,
  formatTick,
  selectedIndex,
  onSelectIndex,
  accessibilityLabel,
}: LineChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortWeekday, formatShortDate } = useFormatters();
  const today = useToday();
  const colors = usePalette();
  const [{ width }, handleLayout] = useLayoutSize();

  const lastIndex = dates.length - 1;
  const plotBottom = height - 26;
  const yScale = createValueScale(seriesList, [plotBottom, 10]).nice(TICK_COUNT);
  const ticks = yScale
    .ticks(TICK_COUNT)
    .map((value) => ({ y: yScale(value), label: formatTick(String(value)) }));
  const plotLeft = Math.max(...ticks.map((tick) => tick.label.length)) * LABEL_CHARACTER_WIDTH + 10;
  const xScale = scaleLinear([0, lastIndex], [plotLeft, Math.max(plotLeft, width - 16)]);
  const labelProps = { fill: colors['content-secondary'], fontSize: 12, fontFamily: 'sans-serif' };

  function selectIndex(index: number): void {
    onSelectIndex(Math.min(lastIndex, Math.max(0, Math.round(index))));
  }

  function handleTouch(event: GestureResponderEvent): void {
    selectIndex(xScale.invert(event.nativeEvent.locationX));
  }

  function getDateLabel(date: CalendarDate, index: number): string | null {
    if (date === today) return t('time.today');
    if (dates.length <= WEEK_LENGTH) return formatShortWeekday(date);
    return index % Math.ceil(dates.length / 3) === 0 ? formatShortDate(date) : null;
  }

  return (
    <View
      style={{ height, pointerEvents: 'box-only' }}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }>
      <Svg width={width} height={height}>
        {ticks.map(({ y, label }) => (
          <Fragment key={y}>
            <Line x1={plotLeft} x2={xScale(lastIndex)} y1={y} y2={y} stroke={colors.border} />
            <SvgText x={0} y={y + 4} {...labelProps}>
              {label}
            </SvgText>
          </Fragment>
        ))}
        {dates.map((date, index) => {
          const label = getDateLabel(date, index);
          return (
            label && (
              <SvgText
                key={date}
                x={xScale(index)}
                y={height - 4}
                textAnchor="middle"
                {...labelProps}>
                {label}
              </SvgText>
            )
          );
        })}
        <Line
          x1={xScale(selectedIndex)}
          x2={xScale(selectedIndex)}
          y1={4}
          y2={plotBottom}
          stroke={colors['content-secondary']}
          strokeDasharray="2 4"
        />
        {seriesList.map((series) => {
          const selectedValue = series.values[selectedIndex] ?? null;
          return (
            <Fragment key={series.color}>
              <Path
                d={buildLinePath(series, xScale, yScale)}
                stroke={colors[series.color]}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
                fill="none"
              />
              {selectedValue !== null && (
                <Circle
                  cx={xScale(selectedIndex)}
                  cy={yScale(selectedValue)}
                  r={4.5}
                  fill={colors[series.color]}
                />
              )}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
