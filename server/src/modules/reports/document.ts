import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { getRangeStart } from '../readings/trends/filter.js';
import {
  CAPTION,
  COLORS,
  CONTENT,
  createPdf,
  drawRule,
  drawText,
  ensureSpace,
  measureTextHeight,
  type Pdf,
  type TextStyle,
} from './drawing.js';
import { formatInstant, joinDetails } from './format.js';
import { drawReadingTable } from './reading-table.js';
import type { Report } from './service.js';
import { describeMethod } from './summary-content.js';
import { drawSummary } from './summary.js';

const RANGE_LABELS = {
  '7d': 'Last 7 days',
  '30d': 'Last 30 days',
  '90d': 'Last 90 days',
  all: 'All time',
};
const SEX_LABELS = { female: 'Female', male: 'Male', other: 'Sex: other' };
const HEADER_HEIGHT = 70;
const FOOTER_TOP = 804;

const LOGO_OUTLINE_PATH =
  'M24 3C14.6 3 7 10.4 7 19.6c0 10.9 12.2 21.9 15.6 24.8a2.2 2.2 0 0 0 2.8 0C28.8 41.5 41 30.5 41 19.6 41 10.4 33.4 3 24 3Z';
const LOGO_PULSE_PATH = 'M13 21h5.5l3.2-8 4.6 15 3.2-7H35';

const GENERAL_METHOD = `The patient measured these readings at home. Averages weight every reading
  equally and discard none. Times are local to each reading. Readings are listed for periods up to
  90 days. This report is not a diagnosis.`;

/** Text layout is synchronous, so each `setImmediate` lets other requests run. */
export async function renderReport(report: Report): Promise<Buffer> {
  const pdf = createPdf(`Home readings report: ${report.patient.name}`);
  drawHeader(pdf, report);
  drawPatient(pdf, report);
  for (const section of report.sections) {
    await setImmediate();
    drawSummary(pdf, report, section);
  }
  await setImmediate();
  drawMethod(pdf, report);
  for (const section of report.sections) {
    if (section.listedReadings.length > 0) {
      await drawReadingTable(pdf, section, report.units);
    }
  }
  await setImmediate();
  drawFooters(pdf, report);
  pdf.end();
  return buffer(pdf);
}

function formatPeriod({ range, createdAt, utcOffsetMinutes }: Report): string {
  const startsAt = getRangeStart(range, createdAt);
  const endDate = formatInstant(createdAt, utcOffsetMinutes);
  return startsAt
    ? `${formatInstant(startsAt, utcOffsetMinutes)} – ${endDate}`
    : `Up to ${endDate}`;
}

function drawHeader(pdf: Pdf, report: Report) {
  const radius = 20;
  pdf.roundedRect(0, -radius, pdf.page.width, HEADER_HEIGHT + radius, radius).fill(COLORS.primary);
  pdf.save().translate(35, 19).scale(0.75).lineWidth(3).lineCap('round').lineJoin('round');
  pdf.path(LOGO_OUTLINE_PATH).fill(COLORS.white);
  pdf.path(LOGO_PULSE_PATH).stroke(COLORS.primary).restore();

  const title: TextStyle = { font: 'bold', size: 16, color: COLORS.white };
  const subtitle: TextStyle = { size: 9, color: COLORS.tint };
  drawText(pdf, 'Wellnear', 76, 20, title);
  drawText(pdf, 'Home readings report', 76, 41, subtitle);
  drawText(pdf, RANGE_LABELS[report.range], 76, 24, { ...title, size: 12, align: 'right' });
  drawText(pdf, formatPeriod(report), 76, 41, { ...subtitle, align: 'right' });
}

function drawPatient(pdf: Pdf, { patient }: Report) {
  const details = joinDetails([
    patient.birth_year !== null && `Born ${patient.birth_year}`,
    patient.sex && SEX_LABELS[patient.sex],
    patient.conditions.length > 0 && `Conditions: ${patient.conditions.join(', ')}`,
  ]);
  drawText(pdf, patient.name, CONTENT.left, HEADER_HEIGHT + 14, { font: 'bold', size: 17 });
  drawText(pdf, details, CONTENT.left, pdf.y + 2, { size: 9.5, color: COLORS.secondaryText });
  drawRule(pdf, pdf.y + 10);
  pdf.y += 22;
}

function drawMethod(pdf: Pdf, { sections, units }: Report) {
  const methods = sections
    .filter((section) => section.trend.statistics !== null)
    .map((section) => describeMethod(section.kind, units));
  if (methods.length === 0) {
    return;
  }
  const text = [GENERAL_METHOD, ...methods].join(' ');
  const style = { ...CAPTION, width: CONTENT.width, lineGap: 1.5 };
  const titleHeight = 14;
  ensureSpace(pdf, titleHeight + measureTextHeight(pdf, text, style));
  const top = pdf.y;
  drawText(pdf, 'Method', CONTENT.left, top, { font: 'bold' });
  drawText(pdf, text, CONTENT.left, top + titleHeight, style);
}

function drawFooters(pdf: Pdf, report: Report) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const details = joinDetails([
      'Wellnear',
      formatPeriod(report),
      `Page ${pageIndex + 1} of ${pageCount}`,
    ]);
    pdf.switchToPage(pageIndex);
    drawRule(pdf, FOOTER_TOP);
    drawText(pdf, report.patient.name, CONTENT.left, FOOTER_TOP + 5, { ...CAPTION, width: 290 });
    drawText(pdf, details, CONTENT.left, FOOTER_TOP + 5, { ...CAPTION, align: 'right' });
  }
}
