import { compact } from 'es-toolkit';
import { FLAGS, FLAG_THRESHOLDS, type Flag } from '../../reading-rules/flags.js';
import type { GlucoseUnits } from '../../reading-rules/units.js';
import { mealContextEnum, type ReadingKind } from '../readings/tables.js';
import type { GroupName, Statistics, Summary } from '../readings/trends/schemas.js';
import {
  FLAG_LABELS,
  GROUP_LABELS,
  formatCount,
  formatGlucose,
  formatNumber,
  formatValues,
  getUnitLabel,
} from './format.js';

const MIN_SERIES_READINGS = 12;
const MIN_SERIES_DAYS = 3;
const TIMES_OF_DAY: GroupName[] = ['morning', 'evening'];
const BP_GOAL = `${FLAG_THRESHOLDS.systolic.high}/${FLAG_THRESHOLDS.diastolic.high}`;

const GLUCOSE_BANDS = [
  { name: 'above_250', mgdl: 'Above 250', mmol: 'Above 13.9', flag: 'very_high' },
  { name: 'from_181_to_250', mgdl: '181–250', mmol: '10.1–13.9', flag: 'high' },
  { name: 'from_70_to_180', mgdl: '70–180', mmol: '3.9–10.0', flag: 'normal' },
  { name: 'from_54_to_69', mgdl: '54–69', mmol: '3.0–3.8', flag: 'low' },
  { name: 'below_54', mgdl: 'Below 54', mmol: 'Below 3.0', flag: 'low' },
] as const;

export interface Card {
  label: string;
  value: string;
  flag?: Flag;
  captions: string[];
}

export interface SummaryContent {
  finding: string;
  warning?: string;
  cards: Card[];
  histogram: { label: string; flag: Flag; count: number }[];
}

export function buildSummaryContent(
  kind: ReadingKind,
  statistics: Statistics,
  units: GlucoseUnits,
): SummaryContent {
  if (kind === 'glucose') {
    return {
      finding: describeLows(statistics, units),
      cards: buildMeanCards(statistics, mealContextEnum.enumValues, units),
      histogram: GLUCOSE_BANDS.map((band) => ({
        label: band[units],
        flag: band.flag,
        count: statistics.glucose_band_counts[band.name],
      })),
    };
  }
  return {
    finding: describeMeanPressure(statistics),
    warning: describeIncompleteSeries(statistics),
    cards: [...buildMeanCards(statistics, TIMES_OF_DAY, units), buildPulseCard(statistics)],
    histogram: FLAGS.toReversed().map((flag) => ({
      label: FLAG_LABELS[flag],
      flag,
      count: statistics.flag_counts[flag],
    })),
  };
}

function buildMeanCards(statistics: Statistics, groupNames: GroupName[], units: GlucoseUnits) {
  const groupCards = groupNames.map((name) => {
    const summary = statistics.groups.find((group) => group.name === name);
    return buildMeanCard(GROUP_LABELS[name], summary, units);
  });
  return [buildMeanCard('Overall average', statistics, units), ...groupCards];
}

function buildMeanCard(label: string, summary: Summary | undefined, units: GlucoseUnits): Card {
  if (summary === undefined) {
    return { label, value: '–', captions: ['No readings'] };
  }
  const { min, mean, max, reading_count } = summary;
  const range = formatRange(formatValues(min, units), formatValues(max, units));
  const captions = compact([formatCount(reading_count, 'reading'), range]);
  return { label, value: formatValues(mean, units), flag: mean.flag, captions };
}

function buildPulseCard({ min, mean, max }: Summary): Card {
  if (mean.pulse === null) {
    return { label: 'Pulse', value: '–', captions: ['Not recorded'] };
  }
  const captions = compact(['Beats a minute', formatRange(String(min.pulse), String(max.pulse))]);
  return { label: 'Pulse', value: String(Math.round(mean.pulse)), captions };
}

function formatRange(min: string, max: string): string | undefined {
  return min === max ? undefined : `Range ${min} – ${max}`;
}

function describeMeanPressure({ mean, flag_counts }: Statistics): string {
  const finding = {
    low: `The average is low: systolic is below ${FLAG_THRESHOLDS.systolic.low}.`,
    normal: `The average is within goal (below ${BP_GOAL}).`,
    high: `The average is above goal (${BP_GOAL} or more).`,
    very_high: `The average is far above goal (${BP_GOAL} or more).`,
  }[mean.flag];
  return flag_counts.very_high === 0
    ? finding
    : `${finding} ${formatCount(flag_counts.very_high, 'very high reading')}.`;
}

function describeIncompleteSeries({ reading_count, day_count, groups }: Statistics) {
  const missingTimes = TIMES_OF_DAY.filter((name) => !groups.some((group) => group.name === name));
  const reasons = compact([
    reading_count < MIN_SERIES_READINGS && `fewer than ${MIN_SERIES_READINGS} readings`,
    day_count < MIN_SERIES_DAYS && `fewer than ${MIN_SERIES_DAYS} days`,
    missingTimes.length > 0 && `no ${missingTimes.join(' or ')} readings`,
  ]);
  return reasons.length > 0 ? `Incomplete series: ${reasons.join(', ')}.` : undefined;
}

function describeLows(statistics: Statistics, units: GlucoseUnits): string {
  const { flag_counts, glucose_band_counts, min } = statistics;
  const unitLabel = getUnitLabel('glucose', units);
  const threshold = `below ${formatGlucose(FLAG_THRESHOLDS.glucose.low, units)} ${unitLabel}`;
  if (flag_counts.low === 0) {
    return `No lows ${threshold} were recorded.`;
  }
  const veryLowCount = glucose_band_counts.below_54;
  const veryLows =
    veryLowCount > 0 ? `, including ${formatNumber(veryLowCount)} very low (level 2)` : '';
  return `${formatCount(flag_counts.low, 'low')} ${threshold}${veryLows}. Lowest: ${formatValues(min, units)} ${unitLabel}.`;
}

export function describeMethod(kind: ReadingKind, units: GlucoseUnits): string {
  const { systolic, diastolic, glucose, fastingGlucose } = FLAG_THRESHOLDS;
  if (kind === 'bp') {
    return `Blood pressure follows AHA/AMA Target:BP: at least ${MIN_SERIES_READINGS} readings over
      ${MIN_SERIES_DAYS} days, morning (before 12:00) and evening (from 17:00). Afternoon readings
      count in the overall average only. High is from ${BP_GOAL} and very high from
      ${systolic.veryHigh}/${diastolic.veryHigh}, by either number; low is a systolic below
      ${systolic.low}. Ranges take systolic and diastolic separately.`;
  }
  const format = (glucoseMgdl: number) => formatGlucose(glucoseMgdl, units);
  return `Glucose flags are diagnostic cut-offs, not treatment targets: high from
    ${format(fastingGlucose.high)} and very high from ${format(fastingGlucose.veryHigh)} when
    fasting, otherwise from ${format(glucose.high)} and ${format(glucose.veryHigh)}
    ${getUnitLabel(kind, units)}. The bands ignore meal context and show % of readings, not time.`;
}
