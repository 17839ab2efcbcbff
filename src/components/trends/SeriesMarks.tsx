import { Circle, Group, Line as Segment, type SkPoint } from '@shopify/react-native-skia';
import { Line, type PointsArray } from 'victory-native';
import { colors } from '../../constants/theme';
import type { FlaggedValues, Trend } from '../../services/schema.generated';
import { FLAG_APPEARANCE } from '../readings/readingAppearance';
import { getItemTime, getItemValues, type Scales, type Series, type TrendItem } from './chartData';

const RANGE_BAR_OPACITY = 0.22;
const MAX_SPARSE_ITEM_COUNT = 35;
const SPARSE_SIZES = { dotRadius: 4, lineWidth: 2, barWidth: 6 };
const DENSE_SIZES = { dotRadius: 2.4, lineWidth: 1.25, barWidth: 2.25 };
const MEAN_LINE_WIDTH = 2;
const EXTREME_DOT_RADIUS = 3.25;
const SELECTED_DOT_RADIUS = 6.5;

interface SeriesMarksProps extends Scales {
  series: Series;
  trend: Trend;
  linePoints: PointsArray;
  selectedItem?: TrendItem;
}

/** Draws readings as dots on a line, and buckets as range bars behind the line of their means. */
export function SeriesMarks({
  series,
  trend,
  linePoints,
  selectedItem,
  xScale,
  yScale,
}: SeriesMarksProps) {
  const { points, buckets } = trend;
  const sizes = linePoints.length <= MAX_SPARSE_ITEM_COUNT ? SPARSE_SIZES : DENSE_SIZES;

  function getPosition(item: TrendItem, values: FlaggedValues): SkPoint {
    return { x: xScale(getItemTime(item)), y: yScale(values[series.name] ?? 0) };
  }

  function renderDot(item: TrendItem, values: FlaggedValues, radius = sizes.dotRadius) {
    const flag = series.getFlag(values);
    const center = getPosition(item, values);
    return (
      <>
        <Circle c={center} r={radius * 1.35} color={colors.surface} />
        <Circle
          c={center}
          r={radius}
          color={flag === 'normal' ? series.color : FLAG_APPEARANCE[flag].chartColor}
        />
      </>
    );
  }

  return (
    <>
      {buckets.map((bucket) => (
        <Segment
          key={bucket.start_date}
          p1={getPosition(bucket, bucket.min)}
          p2={getPosition(bucket, bucket.max)}
          color={series.color}
          opacity={RANGE_BAR_OPACITY}
          strokeWidth={sizes.barWidth}
          strokeCap="round"
        />
      ))}
      <Line
        points={linePoints}
        curveType="monotoneX"
        color={series.color}
        strokeWidth={buckets.length > 0 ? MEAN_LINE_WIDTH : sizes.lineWidth}
        strokeCap="round"
        strokeJoin="round"
        opacity={buckets.length > 0 ? 1 : 0.55}
      />
      {buckets.map((bucket) => (
        <Group key={bucket.start_date}>
          {sizes === SPARSE_SIZES && renderDot(bucket, bucket.mean)}
          {series.getFlag(bucket.min) === 'low' &&
            renderDot(bucket, bucket.min, EXTREME_DOT_RADIUS)}
          {series.getFlag(bucket.max) === 'very_high' &&
            renderDot(bucket, bucket.max, EXTREME_DOT_RADIUS)}
        </Group>
      ))}
      {points.map((point) => (
        <Group key={point.id}>{renderDot(point, point)}</Group>
      ))}
      {selectedItem && renderDot(selectedItem, getItemValues(selectedItem), SELECTED_DOT_RADIUS)}
    </>
  );
}
