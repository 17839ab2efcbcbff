import PDFDocument from 'pdfkit';
import type { Flag } from '../../reading-rules/flags.js';
import { FONTS } from './fonts.js';
import { FLAG_LABELS } from './format.js';

export type Pdf = PDFKit.PDFDocument;

/** The content area of an A4 page. All lengths are in points. */
export const CONTENT = { left: 40, right: 555, width: 515, top: 40, bottom: 796 };

export const COLORS = {
  primary: '#0369A1',
  tint: '#E0F2FE',
  chartLine: '#0EA5E9',
  surface: '#F5F8FB',
  border: '#E5E7EB',
  text: '#1F2937',
  secondaryText: '#5B6472',
  white: '#FFFFFF',
};

export const FLAG_COLORS = {
  low: { foreground: '#6D28D9', background: '#EDE9FE', mark: '#6D28D9' },
  normal: { foreground: '#047857', background: '#D1FAE5', mark: '#047857' },
  high: { foreground: '#92400E', background: '#FEF3C7', mark: '#F59E0B' },
  very_high: { foreground: '#B91C1C', background: '#FEE2E2', mark: '#B91C1C' },
};

export interface TextStyle extends PDFKit.Mixins.TextOptions {
  font?: 'regular' | 'bold';
  size?: number;
  color?: string;
}

const HEADING: TextStyle = { font: 'bold', size: 13, color: COLORS.primary };
export const CAPTION: TextStyle = { size: 7.5, color: COLORS.secondaryText };
export const BADGE_WIDTH = 42;

export function createPdf(title: string): Pdf {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: CONTENT.top,
    lang: 'en',
    info: { Title: title },
    bufferPages: true,
  });
  return pdf.registerFont('regular', FONTS.regular).registerFont('bold', FONTS.bold);
}

function applyFont(pdf: Pdf, { font = 'regular', size = 8.5 }: TextStyle): Pdf {
  return pdf.font(font).fontSize(size);
}

/**
 * Removes line breaks, which could make a note taller than a page, and inserts zero-width spaces
 * into long words, which pdfkit would split in quadratic time.
 */
function normalizeText(text: string): string {
  return text
    .normalize()
    .replaceAll(/[\s\p{Control}]+/gu, ' ')
    .replaceAll(/\S{24}(?=\S)/gu, '$&\u200B');
}

/** Wraps `text` at `style.width` and leaves `pdf.y` below it. Never adds a page. */
export function drawText(pdf: Pdf, text: string, x: number, y: number, style: TextStyle = {}) {
  applyFont(pdf, style)
    .fillColor(style.color ?? COLORS.text)
    .text(normalizeText(text), x, y, { height: Infinity, ...style });
}

export function measureTextHeight(pdf: Pdf, text: string, style: TextStyle): number {
  return applyFont(pdf, style).heightOfString(normalizeText(text), style);
}

export function drawRule(pdf: Pdf, y: number) {
  pdf.moveTo(CONTENT.left, y).lineTo(CONTENT.right, y).lineWidth(0.5).stroke(COLORS.border);
}

export function drawHeading(pdf: Pdf, title: string, details: string) {
  const top = pdf.y;
  drawText(pdf, title, CONTENT.left, top, HEADING);
  drawText(pdf, details, CONTENT.left, top + 5, { ...CAPTION, size: 8, align: 'right' });
  pdf.y = top + 22;
}

export function drawBadge(pdf: Pdf, flag: Flag, x: number, y: number) {
  const { foreground, background } = FLAG_COLORS[flag];
  const style: TextStyle = { font: 'bold', size: 7, width: BADGE_WIDTH, align: 'center' };
  pdf.roundedRect(x, y, BADGE_WIDTH, 12, 6).fill(background);
  drawText(pdf, FLAG_LABELS[flag], x, y + 1.8, { ...style, color: foreground });
}

/** Adds a page unless `height` fits below `pdf.y`. Returns whether it added one. */
export function ensureSpace(pdf: Pdf, height: number): boolean {
  const isOverflowing = pdf.y + height > CONTENT.bottom;
  if (isOverflowing) {
    pdf.addPage();
  }
  return isOverflowing;
}
