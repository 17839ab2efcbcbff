import { StyleSheet } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/account/session';
import type { ReadingKind, Trend } from '../../services/schema.generated';
import { formatQuantity } from '../../utils/format/readings';
import { SERIES_BY_KIND, VALUE_TICKS, type Scales } from './chartData';
import { getTimeTicks } from './timeTicks';

const LABEL_PROPS = { fontFamily: fonts.regular, fontSize: 12, fill: colors.secondaryText };

interface ChartGridProps extends Scales {
  kind: ReadingKind;
  axis: Trend['axis'];
}

/** The normal bands, grid lines and axis labels. Unlike Skia's, SVG text has font fallback. */
export function ChartGrid({ kind, axis, xScale, yScale }: ChartGridProps) {
  const { units } = useCurrentUser();
  const [startTime, endTime] = [Date.parse(axis.starts_at), Date.parse(axis.ends_at)];
  const [left, right] = [xScale(startTime), xScale(endTime)];
  const [top, bottom] = [yScale(axis.max_value), yScale(axis.min_value)];
  const valueTicks = VALUE_TICKS[kind].filter(
    (value) => value >= axis.min_value && value <= axis.max_value,
  );

  // Before the chart's first layout, its padding exceeds its size.
  if (right <= left || bottom <= top) {
    return null;
  }
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {SERIES_BY_KIND[kind].map(({ name, normalRange: { low, high } }) => (
        <Rect
          key={name}
          x={left}
          y={yScale(high)}
          width={right - left}
          height={Math.min(yScale(low), bottom) - yScale(high)}
          fill={colors.chartBand}
        />
      ))}
      {getTimeTicks(startTime, endTime).map(({ time, label }) => (
        <G key={time}>
          <Line
            x1={xScale(time)}
            x2={xScale(time)}
            y1={top}
            y2={bottom + 4}
            stroke={colors.border}
            strokeDasharray="3 3"
          />
          <Text {...LABEL_PROPS} x={xScale(time)} y={bottom + 19} textAnchor="middle">
            {label}
          </Text>
        </G>
      ))}
      {valueTicks.map((value) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={yScale(value)} y2={yScale(value)} stroke={colors.border} />
          <Text {...LABEL_PROPS} x={left - 7} y={yScale(value) + 4} textAnchor="end">
            {formatQuantity(value, kind, units)}
          </Text>
        </G>
      ))}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.inputBorder} />
    </Svg>
  );
}
