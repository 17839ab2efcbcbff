import { addHours, differenceInDays, differenceInHours, parseISO } from 'date-fns';
import { range } from 'es-toolkit';
import { REFERENCE_VALUES, type Trend } from '../readings/trends/service.js';
import { CAPTION, COLORS, CONTENT, FLAG_COLORS, drawText, type Pdf } from './drawing.js';
import { formatGlucose, formatInstant, joinDetails, type FlaggedValues } from './format.js';
import type { Report, Section } from './service.js';

export const CHART_HEIGHT = 140;
const PLOT = { left: 62, right: 402, marginTop: 16, height: 110 };
const MAX_TICK_INTERVALS = 7;
const MIN_LABEL_DISTANCE = 9;

const SERIES_BY_KIND = {
  glucose: [{ field: 'glucose_mgdl', color: COLORS.chartLine }],
  bp: [
    { field: 'systolic', color: COLORS.primary },
    { field: 'diastolic', color: COLORS.chartLine },
  ],
} as const;

const LEGEND_BY_KIND = {
  glucose: 'lows in purple · dashed: non-fasting normal range',
  bp: 'systolic above, diastolic below · dashed: goal',
};

type Series = (typeof SERIES_BY_KIND)[Section['kind']][number];
type Scale = ReturnType<typeof createScale>;

export function drawChart(pdf: Pdf, report: Report, section: Section, top: number) {
  const scale = createScale(section.trend.axis, top + PLOT.marginTop + PLOT.height);
  drawText(pdf, describeChart(section), CONTENT.left, top, CAPTION);
  drawValueAxis(pdf, report, section, scale);
  drawTimeAxis(pdf, report, section.trend, scale);
  for (const series of SERIES_BY_KIND[section.kind]) {
    drawSeries(pdf, section.trend, series, scale);
  }
}

function createScale({ starts_at, ends_at, min_value, max_value }: Trend['axis'], bottom: number) {
  const pointsPerMs = (PLOT.right - PLOT.left) / (ends_at.getTime() - starts_at.getTime());
  return {
    getX: (instant: Date) => PLOT.left + (instant.getTime() - starts_at.getTime()) * pointsPerMs,
    getY: (value: number) => bottom - ((value - min_value) / (max_value - min_value)) * PLOT.height,
  };
}

function describeChart({ kind, trend }: Section): string {
  const legend = LEGEND_BY_KIND[kind];
  const [bucket] = trend.buckets;
  if (bucket === undefined) {
    return joinDetails(['Each reading', legend]);
  }
  const dayCount = differenceInDays(parseISO(bucket.end_date), parseISO(bucket.start_date)) + 1;
  return joinDetails([`${dayCount === 1 ? 'Daily' : `${dayCount}-day`} average and range`, legend]);
}

function drawValueAxis(pdf: Pdf, { units }: Report, { kind, trend }: Section, { getY }: Scale) {
  const thresholds = REFERENCE_VALUES[kind];
  const { min_value, max_value } = trend.axis;
  pdf.rect(PLOT.left, getY(max_value), PLOT.right - PLOT.left, PLOT.height);
  pdf.lineWidth(0.5).stroke(COLORS.border);
  for (const y of thresholds.map(getY)) {
    pdf.dash(2, { space: 2 }).moveTo(PLOT.left, y).lineTo(PLOT.right, y);
    pdf.stroke(COLORS.secondaryText).undash();
  }
  const bounds = [min_value, max_value].filter((bound) =>
    thresholds.every((value) => Math.abs(getY(value) - getY(bound)) >= MIN_LABEL_DISTANCE),
  );
  for (const value of [...thresholds, ...bounds]) {
    const label = kind === 'glucose' ? formatGlucose(value, units) : String(value);
    drawText(pdf, label, PLOT.left - 34, getY(value) - 4.5, {
      ...CAPTION,
      width: 30,
      align: 'right',
    });
  }
}

function drawTimeAxis(pdf: Pdf, report: Report, { axis }: Trend, { getX, getY }: Scale) {
  const bottom = getY(axis.min_value);
  const dayCount = Math.floor(differenceInHours(axis.ends_at, axis.starts_at) / 24);
  const pattern = dayCount > 200 ? 'MMM yyyy' : 'd MMM';
  for (const dayIndex of range(0, dayCount + 1, Math.ceil(dayCount / MAX_TICK_INTERVALS))) {
    const instant = addHours(axis.starts_at, dayIndex * 24);
    const label = formatInstant(instant, report.utcOffsetMinutes, pattern);
    const x = getX(instant);
    pdf.rect(x - 0.25, bottom, 0.5, 3).fill(COLORS.secondaryText);
    drawText(pdf, label, x - 25, bottom + 5, { ...CAPTION, width: 50, align: 'center' });
  }
}

function drawSeries(pdf: Pdf, trend: Trend, { field, color }: Series, scale: Scale) {
  const getY = (values: FlaggedValues) => scale.getY(Number(values[field]));
  const points = trend.points.map((point) => ({ ...point, min: point, mean: point, max: point }));
  const samples = [...points, ...trend.buckets].map((sample) => ({
    ...sample,
    x: scale.getX(sample.measured_at),
  }));

  pdf.save().lineCap('round').lineJoin('round').lineWidth(2.4).strokeOpacity(0.25);
  for (const { x, min, max } of samples) {
    pdf.moveTo(x, getY(min)).lineTo(x, getY(max)).stroke(color);
  }
  const vertices = samples.map(({ x, mean }) => `${x} ${getY(mean)}`);
  pdf.lineWidth(0.8).strokeOpacity(0.7);
  pdf.path(`M${vertices.join('L')}`).stroke(color);
  pdf.restore();

  for (const { x, min, mean } of samples) {
    pdf.circle(x, getY(mean), samples.length > 20 ? 1.3 : 2.2).fill(color);
    if (field === 'glucose_mgdl' && min.flag === 'low') {
      pdf.circle(x, getY(min), 2.2).fill(FLAG_COLORS.low.mark);
    }
  }
}
