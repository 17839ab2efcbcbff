import { ApiError } from '../../http/errors.js';
import type { GlucoseUnits } from '../../reading-rules/units.js';
import { detectLayout, readRows, type Cells, type Row } from './csv-rows.js';
import { createFileError, quoteCell } from './errors.js';
import { getDeclaredUnits, parseRow, type ParsedRow } from './row-readings.js';
import {
  createTimestampParser,
  detectDateOrder,
  getTimestampText,
  hasDateAndTime,
  type DateOrder,
} from './timestamps.js';

/** Each option applies only where the file does not determine the value. */
interface ParseOptions {
  time_zone: string;
  date_order?: DateOrder;
  units?: GlucoseUnits;
}

export interface ParsedFile {
  /** Null when the file has no glucose value. */
  units: GlucoseUnits | null;
  /** Parsed on demand, so that a large file is never in memory as objects. */
  rows: AsyncIterable<ParsedRow>;
}

interface FileScan {
  firstCells?: Cells;
  hasTimestamp: boolean;
  dateOrders: Set<DateOrder>;
  ambiguousDate?: string;
  declaredUnits?: GlucoseUnits;
  unitlessGlucose?: string;
}

/** Collects what must be known about the whole file before any row can be interpreted. */
async function scanRows(rows: AsyncIterable<Row>): Promise<FileScan> {
  const scan: FileScan = { hasTimestamp: false, dateOrders: new Set() };
  for await (const { cells } of rows) {
    const timestampText = getTimestampText(cells);
    scan.firstCells ??= cells;
    scan.hasTimestamp ||= hasDateAndTime(timestampText);
    scan.declaredUnits ??= getDeclaredUnits(cells);
    scan.unitlessGlucose ??= cells.glucose;
    const dateOrder = detectDateOrder(timestampText);
    if (dateOrder === 'ambiguous') {
      scan.ambiguousDate ??= timestampText;
    } else if (dateOrder !== undefined) {
      scan.dateOrders.add(dateOrder);
    }
  }
  return scan;
}

function assertTimestamps({ firstCells, hasTimestamp }: FileScan): void {
  if (firstCells === undefined) {
    throw createFileError(
      'The file has no data rows',
      'This file has column names but no readings. Export it again with a longer date range.',
    );
  }
  if (!hasTimestamp) {
    const column = firstCells.date === undefined ? 'Date' : 'Time';
    throw createFileError(
      `Missing column: ${column}`,
      `This file has no readable ${column} column. Each reading needs a date and a time, such as 2025-03-14 07:30.`,
    );
  }
}

function resolveDateOrder(
  { dateOrders, ambiguousDate }: FileScan,
  options: ParseOptions,
): DateOrder {
  if (ambiguousDate === undefined || dateOrders.size === 1) {
    return dateOrders.has('month_first') ? 'month_first' : 'day_first';
  }
  if (options.date_order === undefined) {
    const question = `This file has dates like ${quoteCell(ambiguousDate)}. Which comes first, the day or the month?`;
    throw new ApiError('import_date_order_required', 'Ambiguous dates require date_order', {
      fieldErrors: { date_order: question },
    });
  }
  return options.date_order;
}

function resolveUnits(
  { declaredUnits, unitlessGlucose }: FileScan,
  options: ParseOptions,
): GlucoseUnits | null {
  if (unitlessGlucose === undefined) {
    return declaredUnits ?? null;
  }
  if (options.units === undefined) {
    const question = `This file has glucose values like ${quoteCell(unitlessGlucose)} without a unit. Are they in mg/dL or mmol/L?`;
    throw new ApiError('import_units_required', 'A glucose column without a unit requires units', {
      fieldErrors: { units: question },
    });
  }
  return options.units;
}

/** Throws an ApiError for an unreadable or ambiguous file. Iterating the rows does not throw. */
export async function parseFile(
  file: Buffer,
  options: ParseOptions,
  now: Date,
): Promise<ParsedFile> {
  const layout = detectLayout(file);
  const scan = await scanRows(readRows(file, layout));
  assertTimestamps(scan);
  const dateOrder = resolveDateOrder(scan, options);
  const units = resolveUnits(scan, options);
  const parseTimestamp = createTimestampParser(dateOrder, options.time_zone, now);

  async function* parseRows() {
    for await (const row of readRows(file, layout)) {
      const rowUnits = getDeclaredUnits(row.cells) ?? units ?? 'mgdl';
      yield parseRow(row, parseTimestamp(row.cells), rowUnits, now);
    }
  }
  return { units, rows: parseRows() };
}
