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
const HEADER_SEARCH_BYTES = 16 * 1024;
const CHUNK_BYTES = 2048;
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

interface Layout {
  delimiter: string;
  headerLine: number;
  header: Header;
}

/** Reads each of the first lines as a header, once per delimiter. */
function listLayoutCandidates(file: Buffer): Layout[] {
  const candidates: Layout[] = [];
  for (const delimiter of DELIMITERS) {
    parseSync(file.subarray(0, HEADER_SEARCH_BYTES), {
      ...CSV_OPTIONS,
      delimiter,
      to_line: HEADER_SEARCH_LINE_COUNT,
      skip_records_with_error: true,
      on_record: (record, { lines }) => {
        candidates.push({ delimiter, headerLine: lines, header: parseHeader(record) });
        return null;
      },
    });
  }
  return candidates;
}

/** Finds the first header with all required columns, or throws an error that names a missing one. */
export function detectLayout(file: Buffer): Layout {
  if (!isUtf8(file)) {
    throw createFileError(
      'The body is not valid UTF-8',
      'This file is not saved as CSV UTF-8. Open it in a spreadsheet, save it as “CSV UTF-8” and try again.',
    );
  }
  const candidates = listLayoutCandidates(file);
  const layout =
    candidates.find(({ header }) => findMissingColumn(header) === undefined) ??
    maxBy(candidates, ({ header }) => compact(header).length);
  if (layout === undefined) {
    throw createFileError('The body has no CSV record', 'This file is empty. Export it again.');
  }
  const missingColumn = findMissingColumn(layout.header);
  if (missingColumn !== undefined) {
    throw createFileError(
      `Missing column: ${missingColumn}`,
      `This file has no ${missingColumn} column. Check the column names above your readings.`,
    );
  }
  return layout;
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
  { delimiter, headerLine }: Layout,
): AsyncGenerator<{ record: string[]; info: Info }> {
  // csv-parse is several times slower on records whose length differs from the first, such as a title.
  const parser = parse({ ...CSV_OPTIONS, delimiter, from_line: headerLine, info: true });
  try {
    yield* Readable.from(splitIntoChunks(file)).pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    // `info.lines` is the end of the file when a quote is never closed.
    const rowNumber = headerLine + parser.info.records + parser.info.empty_lines;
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
export async function* readRows(file: Buffer, layout: Layout): AsyncGenerator<Row> {
  let header: Header = [];
  for await (const { record, info } of readRecords(file, layout)) {
    const cells = getCells(record, header);
    if (!containsDigit(cells.date ?? cells.time) && hasTimestampColumn(parseHeader(record))) {
      header = parseHeader(record);
    } else if (findMissingColumn(header) === undefined && record.some(containsDigit)) {
      yield { line: info.lines, cells, extraCells: record.slice(header.length) };
    }
  }
}
