import { Line as Segment } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { CartesianChart } from 'victory-native';
import { colors } from '../../constants/theme';
import type { ReadingKind, Trend } from '../../services/schema.generated';
import {
  findNearestItem,
  getItemTime,
  getItemValues,
  SERIES_BY_KIND,
  type Scales,
  type TrendItem,
} from './chartData';
import { ChartGrid } from './ChartGrid';
import { SeriesMarks } from './SeriesMarks';
import { extendToLastTick } from './timeTicks';

/** Leaves room for the axis labels. */
const PADDING = { top: 8, right: 20, bottom: 26, left: 32 };
/** A finger that first moves this far vertically scrolls the screen instead. */
const PAN_THRESHOLD: [number, number] = [-10, 10];

interface TrendChartProps {
  kind: ReadingKind;
  trend: Trend;
  /** Describes the chart to screen readers. */
  summary: string;
  selectedItem?: TrendItem;
  onSelect: (item?: TrendItem) => void;
}

export function TrendChart({ kind, trend, summary, selectedItem, onSelect }: TrendChartProps) {
  const [scales, setScales] = useState<Scales>();
  const seriesList = SERIES_BY_KIND[kind];
  const { items, data, axis, domain } = useMemo(() => getChartInput(trend), [trend]);

  function handleTouch({ x }: { x: number }) {
    onSelect(
      scales && findNearestItem(items, (item) => Math.abs(scales.xScale(getItemTime(item)) - x)),
    );
  }

  const gestures = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(PAN_THRESHOLD)
      .failOffsetY(PAN_THRESHOLD)
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {scales && <ChartGrid kind={kind} axis={axis} {...scales} />}
      <CartesianChart
        data={data}
        xKey="time"
        yKeys={seriesList.map(({ name }) => name)}
        domain={domain}
        padding={PADDING}
        yAxis={[{ lineWidth: 0 }]}
        customGestures={gestures}
        onScaleChange={(xScale, yScale) => setScales({ xScale, yScale })}
        // Outside the clipped plot area, so that a dot on its edge stays whole.
        renderOutside={({ points, xScale, yScale }) =>
          seriesList.map((series) => (
            <SeriesMarks
              key={series.name}
              series={series}
              trend={trend}
              linePoints={points[series.name]}
              selectedItem={selectedItem}
              xScale={xScale}
              yScale={yScale}
            />
          ))
        }
      >
        {({ xScale, yScale }) =>
          selectedItem && (
            <Segment
              p1={{ x: xScale(getItemTime(selectedItem)), y: 0 }}
              p2={{ x: xScale(getItemTime(selectedItem)), y: yScale(trend.axis.min_value) }}
              color={colors.secondaryText}
              strokeWidth={1.5}
            />
          )
        }
      </CartesianChart>
    </View>
  );
}

function getChartInput(trend: Trend) {
  const items = [...trend.points, ...trend.buckets];
  const axis = extendToLastTick(trend.axis);
  const data = items.map((item) => ({ ...getItemValues(item), time: getItemTime(item) }));
  const x: [number, number] = [Date.parse(axis.starts_at), Date.parse(axis.ends_at)];
  const y: [number, number] = [axis.min_value, axis.max_value];
  return { items, data, axis, domain: { x, y } };
}

const styles = StyleSheet.create({ chart: { height: 210 } });
