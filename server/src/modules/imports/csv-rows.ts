import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { compact, maxBy } from 'es-toolkit';
import {
  findMissingColumn,
  hasTimestampColumn,
  parseHeader,
  type Column,
  type Header,
} from './columns.js';
import { createFileError } from './errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 50;
const CHUNK_BYTES = 16 * 1024;
const EMPTY_CELLS = new Set(['', '-', '--']);

const CSV_OPTIONS = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  // These two bound the memory of one record, in cells and in characters.
  ignore_last_delimiters: 1000,
  max_record_size: 100_000,
} satisfies Options;

/** The non-empty cells of a data row. */
export type Cells = Partial<Record<Column, string>>;

export interface Row {
  line: number;
  cells: Cells;
  /** Cells beyond the last column of the header. */
  extraCells: string[];
}

/** Returns the delimiter that yields the best header. Throws if `file` has no usable header. */
export function detectDelimiter(file: Buffer): string {
  if (!isUtf8(file)) {
    throw createFileError(
      'The body is not valid UTF-8',
      'This file is not saved as CSV UTF-8. Open it in a spreadsheet, save it as “CSV UTF-8” and try again.',
    );
  }
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseSync(file.subarray(0, CHUNK_BYTES), {
      ...CSV_OPTIONS,
      delimiter,
      to_line: HEADER_SEARCH_LINE_COUNT,
      skip_records_with_error: true,
    }).map((record) => ({ delimiter, header: parseHeader(record) })),
  );
  const best = maxBy(candidates, ({ header }) => compact(header).length);
  if (best === undefined) {
    throw createFileError('The body has no CSV record', 'This file is empty. Export it again.');
  }
  const missingColumn = findMissingColumn(best.header);
  if (missingColumn !== undefined) {
    throw createFileError(
      `Missing column: ${missingColumn}`,
      `This file has no ${missingColumn} column. Check the column names above your readings.`,
    );
  }
  return best.delimiter;
}

async function* splitIntoChunks(file: Buffer) {
  for (let start = 0; start < file.length; start += CHUNK_BYTES) {
    yield file.subarray(start, start + CHUNK_BYTES);
    // Lets the event loop serve other requests while a large file is parsed.
    await setImmediate();
  }
}

async function* readRecords(
  file: Buffer,
  delimiter: string,
): AsyncGenerator<{ record: string[]; info: Info }> {
  const parser = parse({ ...CSV_OPTIONS, delimiter, info: true });
  try {
    yield* Readable.from(splitIntoChunks(file)).pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    // `info.lines` is the end of the file when a quote is never closed.
    const rowNumber = parser.info.records + parser.info.empty_lines + 1;
    throw createFileError(
      `${error.code} in row ${rowNumber}`,
      `Row ${rowNumber} cannot be read. Check its quotation marks, or export the file again.`,
    );
  }
}

function getCells(record: string[], header: Header): Cells {
  const cells: Cells = {};
  for (const [index, column] of header.entries()) {
    const text = record[index]?.trim() ?? '';
    if (column !== undefined && !EMPTY_CELLS.has(text)) {
      cells[column] ??= text;
    }
  }
  return cells;
}

function containsDigit(text = ''): boolean {
  return /\d/.test(text);
}

/** Yields the data rows of each table of readings. Titles and other tables are left out. */
export async function* readRows(file: Buffer, delimiter: string): AsyncGenerator<Row> {
  let header: Header = [];
  for await (const { record, info } of readRecords(file, delimiter)) {
    const cells = getCells(record, header);
    if (!containsDigit(cells.date ?? cells.time) && hasTimestampColumn(parseHeader(record))) {
      header = parseHeader(record);
    } else if (findMissingColumn(header) === undefined && record.some(containsDigit)) {
      yield { line: info.lines, cells, extraCells: record.slice(header.length) };
    }
  }
}
