import { setImmediate } from 'node:timers/promises';
import type { GlucoseUnits } from '../../reading-rules/units.js';
import type { ReadingWithDevice } from '../readings/queries.js';
import type { ReadingKind } from '../readings/tables.js';
import {
  COLORS,
  CONTENT,
  drawBadge,
  drawHeading,
  drawRule,
  drawText,
  ensureSpace,
  measureTextHeight,
  type Pdf,
  type TextStyle,
} from './drawing.js';
import {
  FLAG_LABELS,
  GROUP_LABELS,
  KIND_LABELS,
  formatCount,
  formatInstant,
  formatNumber,
  formatValues,
  getUnitLabel,
} from './format.js';
import type { Section } from './service.js';

const CELL_PADDING = 3;
const HEADER_HEIGHT = 18;

type Row = Record<'date' | 'time' | 'value' | 'flag' | 'detail' | 'source' | 'note', string>;

const COLUMNS: { name: keyof Row; left: number; style: TextStyle }[] = [
  { name: 'date', left: 46, style: { width: 60 } },
  { name: 'time', left: 110, style: { width: 32 } },
  { name: 'value', left: 148, style: { width: 42, font: 'bold' } },
  { name: 'flag', left: 194, style: { width: 48 } },
  { name: 'detail', left: 248, style: { width: 58 } },
  { name: 'source', left: 312, style: { width: 78, color: COLORS.secondaryText } },
  { name: 'note', left: 396, style: { width: 155 } },
];

export async function drawReadingTable(pdf: Pdf, section: Section, units: GlucoseUnits) {
  pdf.addPage();
  drawTableHeader(pdf, section, units);
  for (const reading of section.listedReadings) {
    const row = buildRow(reading, units);
    const cellHeights = COLUMNS.map(({ name, style }) => measureTextHeight(pdf, row[name], style));
    const height = Math.max(...cellHeights) + 2 * CELL_PADDING;
    const isNewPage = ensureSpace(pdf, height);
    if (isNewPage) {
      drawTableHeader(pdf, section, units);
      // Text layout is synchronous, so other requests run between pages.
      await setImmediate();
    }
    const top = pdf.y;
    for (const { name, left, style } of COLUMNS) {
      if (name === 'flag') {
        drawBadge(pdf, reading.flag, left, top + 2);
      } else {
        drawText(pdf, row[name], left, top + CELL_PADDING, style);
      }
    }
    drawRule(pdf, top + height);
    pdf.y = top + height;
  }
}

function drawTableHeader(pdf: Pdf, section: Section, units: GlucoseUnits) {
  drawHeading(pdf, `${KIND_LABELS[section.kind]} readings`, describeSelection(section));
  const top = pdf.y;
  const row = buildHeaderRow(section.kind, units);
  const style: TextStyle = { font: 'bold', size: 8, color: COLORS.primary };
  pdf.roundedRect(CONTENT.left, top, CONTENT.width, HEADER_HEIGHT, 4).fill(COLORS.tint);
  for (const { name, left } of COLUMNS) {
    drawText(pdf, row[name], left, top + 4, style);
  }
  pdf.y = top + HEADER_HEIGHT;
}

function describeSelection({ listedReadings, trend }: Section): string {
  const totalCount = trend.statistics?.reading_count ?? 0;
  return listedReadings.length < totalCount
    ? `The newest ${formatNumber(listedReadings.length)} of ${formatNumber(totalCount)} readings.
      The summary covers all of them.`
    : `${formatCount(listedReadings.length, 'reading')}, newest first`;
}

function buildHeaderRow(kind: ReadingKind, units: GlucoseUnits): Row {
  const value = getUnitLabel(kind, units);
  const detail = kind === 'bp' ? 'Pulse' : 'Meal context';
  return {
    date: 'Date',
    time: 'Time',
    value,
    flag: 'Flag',
    detail,
    source: 'Source',
    note: 'Note',
  };
}

function buildRow(reading: ReadingWithDevice, units: GlucoseUnits): Row {
  const { kind, measured_at, utc_offset_minutes, pulse, meal_context } = reading;
  return {
    date: formatInstant(measured_at, utc_offset_minutes),
    time: formatInstant(measured_at, utc_offset_minutes, 'HH:mm'),
    value: formatValues(reading, units),
    flag: FLAG_LABELS[reading.flag],
    detail: kind === 'bp' ? String(pulse ?? '–') : GROUP_LABELS[meal_context ?? 'random'],
    source: reading.device_name ?? (reading.import_id === null ? 'Manual' : 'Imported'),
    note: reading.note ?? '',
  };
}
