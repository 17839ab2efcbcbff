import { sumBy } from 'es-toolkit';
import type { GlucoseUnits } from '../../reading-rules/units.js';
import type { Statistics } from '../readings/trends/schemas.js';
import { CHART_HEIGHT, drawChart } from './chart.js';
import {
  BADGE_WIDTH,
  CAPTION,
  COLORS,
  CONTENT,
  FLAG_COLORS,
  drawBadge,
  drawHeading,
  drawText,
  ensureSpace,
  type Pdf,
} from './drawing.js';
import {
  KIND_LABELS,
  formatCount,
  formatInstant,
  formatNumber,
  formatPercentage,
  formatValues,
  getUnitLabel,
  joinDetails,
} from './format.js';
import type { Report, Section } from './service.js';
import { buildSummaryContent, type Card, type SummaryContent } from './summary-content.js';

const MAX_SUMMARY_HEIGHT = 285;
const SECTION_GAP = 16;
const CARD = { height: 66, gap: 6, padding: 8 };
const HISTOGRAM = { left: 425, width: 130, rowHeight: 24 };

export function drawSummary(pdf: Pdf, report: Report, section: Section) {
  const { kind, trend } = section;
  if (trend.statistics === null) {
    drawEmptyState(pdf, section, report.units);
    return;
  }
  const content = buildSummaryContent(kind, trend.statistics, report.units);
  ensureSpace(pdf, MAX_SUMMARY_HEIGHT);
  drawHeading(
    pdf,
    `${KIND_LABELS[kind]} (${getUnitLabel(kind, report.units)})`,
    describeCounts(trend.statistics),
  );
  drawText(pdf, content.finding, CONTENT.left, pdf.y - 2, { font: 'bold', size: 10 });
  if (content.warning !== undefined) {
    drawWarning(pdf, content.warning, pdf.y + 5);
  }
  const cardTop = pdf.y + 7;
  const chartTop = cardTop + CARD.height + 10;
  drawCards(pdf, content.cards, cardTop);
  drawChart(pdf, report, section, chartTop);
  drawHistogram(pdf, content.histogram, chartTop);
  pdf.y = chartTop + CHART_HEIGHT + SECTION_GAP;
}

function describeCounts({ reading_count, day_count, device_reading_count }: Statistics): string {
  const manualCount = reading_count - device_reading_count;
  return joinDetails([
    `${formatCount(reading_count, 'reading')} on ${formatCount(day_count, 'day')}`,
    day_count > 1 && `${formatNumber(reading_count / day_count)} a day`,
    device_reading_count > 0 && `${formatNumber(device_reading_count)} from a meter`,
    manualCount > 0 && `${formatNumber(manualCount)} manual or imported`,
  ]);
}

function drawEmptyState(pdf: Pdf, { kind, latestReading }: Section, units: GlucoseUnits) {
  const explanation =
    latestReading === null
      ? 'Readings appear here once they are added in Wellnear, by hand or from a meter.'
      : `The last one was ${formatValues(latestReading, units)} ${getUnitLabel(kind, units)} on
        ${formatInstant(latestReading.measured_at, latestReading.utc_offset_minutes)}.
        Choose a longer period to include it.`;
  drawHeading(pdf, KIND_LABELS[kind], '');
  const top = pdf.y;
  pdf.roundedRect(CONTENT.left, top, CONTENT.width, CARD.height, 8).fill(COLORS.surface);
  drawText(pdf, 'No readings in this period', CONTENT.left, top + 18, {
    font: 'bold',
    size: 11,
    align: 'center',
  });
  drawText(pdf, explanation, CONTENT.left, top + 37, {
    color: COLORS.secondaryText,
    align: 'center',
  });
  pdf.y = top + CARD.height + SECTION_GAP;
}

function drawWarning(pdf: Pdf, warning: string, top: number) {
  const { foreground, background } = FLAG_COLORS.high;
  pdf.roundedRect(CONTENT.left, top, CONTENT.width, 18, 6).fill(background);
  drawText(pdf, warning, CONTENT.left + CARD.padding, top + 4, { font: 'bold', color: foreground });
  pdf.y = top + 18;
}

function drawCards(pdf: Pdf, cards: Card[], top: number) {
  const width = (CONTENT.width + CARD.gap) / cards.length - CARD.gap;
  for (const [index, card] of cards.entries()) {
    const left = CONTENT.left + index * (width + CARD.gap);
    const textLeft = left + CARD.padding;
    pdf
      .roundedRect(left, top, width, CARD.height, 8)
      .fill(index === 0 ? COLORS.tint : COLORS.surface);
    drawText(pdf, card.label, textLeft, top + 7, { ...CAPTION, font: 'bold', size: 8 });
    drawText(pdf, card.value, textLeft, top + 18, { font: 'bold', size: 16 });
    if (card.flag !== undefined) {
      drawBadge(pdf, card.flag, left + width - BADGE_WIDTH - CARD.gap, top + 22);
    }
    pdf.y = top + 40;
    for (const caption of card.captions) {
      drawText(pdf, caption, textLeft, pdf.y + 0.5, CAPTION);
    }
  }
}

function drawHistogram(pdf: Pdf, bins: SummaryContent['histogram'], top: number) {
  const { left, width, rowHeight } = HISTOGRAM;
  const totalCount = sumBy(bins, (bin) => bin.count);
  drawText(pdf, 'Number and % of readings', left, top, CAPTION);
  for (const [index, { label, flag, count }] of bins.entries()) {
    const y = top + 16 + index * rowHeight;
    const fraction = count / totalCount;
    drawText(pdf, label, left, y);
    drawText(pdf, formatNumber(count), left, y, {
      font: 'bold',
      width: width - 32,
      align: 'right',
    });
    drawText(pdf, formatPercentage(fraction), left, y, {
      color: COLORS.secondaryText,
      align: 'right',
    });
    pdf.rect(left, y + 12.5, width, 3).fill(COLORS.border);
    if (count > 0) {
      pdf.rect(left, y + 12.5, Math.max(1, width * fraction), 3).fill(FLAG_COLORS[flag].mark);
    }
  }
}
