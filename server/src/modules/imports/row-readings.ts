import {
  MAX_NOTE_LENGTH,
  validateMeasurementTime,
  validateValues,
} from '../../reading-rules/limits.js';
import { convertToMgdl, parseDecimal, type GlucoseUnits } from '../../reading-rules/units.js';
import type { MealContext, Reading } from '../readings/tables.js';
import { normalizeName } from './columns.js';
import type { Cells, Row } from './csv-rows.js';
import { quoteCell } from './errors.js';
import { getTimestampText, type Timestamp } from './timestamps.js';

type Values = Pick<
  Reading,
  'kind' | 'glucose_mgdl' | 'meal_context' | 'systolic' | 'diastolic' | 'pulse'
>;
export type ParsedReading = Values & Timestamp & Pick<Reading, 'note'>;

export interface ParsedRow {
  line: number;
  readings: ParsedReading[];
  /** User-facing reason why the row, or one of its two readings, is left out. */
  skipReason?: string;
}

// The first match wins: a reading tagged both fasting and before the meal is a fasting one.
const MEAL_CONTEXT_ALIASES: [MealContext, string[]][] = [
  ['fasting', ['fasting', 'nüchtern']],
  ['before_meal', ['beforemeal', 'beforethemeal', 'vordemessen', 'vordermahlzeit']],
  ['after_meal', ['aftermeal', 'afterthemeal', 'nachdemessen', 'nachdermahlzeit']],
  ['random', ['random']],
];

/** The apostrophe that the export adds before a note that a spreadsheet would evaluate. */
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;

/** Returns the units that the name of the row's glucose column declares. */
export function getDeclaredUnits(cells: Cells): GlucoseUnits | undefined {
  if (cells.glucose_mgdl !== undefined) {
    return 'mgdl';
  }
  return cells.glucose_mmol === undefined ? undefined : 'mmol';
}

/** Returns null for an empty cell and NaN for text that is not a number. */
function parseNumber(text: string | undefined): number | null {
  return text === undefined ? null : (parseDecimal(text) ?? NaN);
}

function parseMealContext(text = ''): MealContext | null {
  const tags = text.split(',').map(normalizeName);
  const match = MEAL_CONTEXT_ALIASES.find(([, aliases]) =>
    tags.some((tag) => aliases.includes(tag)),
  );
  return match?.[0] ?? null;
}

function parseGlucose(cells: Cells, units: GlucoseUnits) {
  const text = cells.glucose_mgdl ?? cells.glucose_mmol ?? cells.glucose;
  if (text === undefined) {
    return [];
  }
  const values: Values = {
    kind: 'glucose',
    glucose_mgdl: convertToMgdl(parseDecimal(text) ?? NaN, units),
    meal_context: parseMealContext(cells.meal_context),
    systolic: null,
    diastolic: null,
    pulse: null,
  };
  return [{ text, values }];
}

function parseBloodPressure(cells: Cells) {
  const [systolic, diastolic] = cells.blood_pressure?.split('/') ?? [
    cells.systolic,
    cells.diastolic,
  ];
  if (systolic === undefined && diastolic === undefined) {
    return [];
  }
  const values: Values = {
    kind: 'bp',
    glucose_mgdl: null,
    meal_context: null,
    systolic: parseNumber(systolic),
    diastolic: parseNumber(diastolic),
    pulse: parseNumber(cells.pulse),
  };
  const pulseText = cells.pulse === undefined ? '' : `, pulse ${cells.pulse}`;
  return [{ text: `${systolic ?? ''}/${diastolic ?? ''}${pulseText}`, values }];
}

function parseNote(text = ''): string | null {
  // PostgreSQL cannot store NUL.
  return text.replace(FORMULA_ESCAPE, '').replaceAll('\0', '') || null;
}

function findRowError({ cells, extraCells }: Row, units: GlucoseUnits): string | undefined {
  // An unquoted decimal comma (5,6) shifts the cells even where the extra one is empty.
  if (extraCells.some((text) => text !== '' || units === 'mmol')) {
    return 'This row has more cells than the file has columns';
  }
  if ((parseNote(cells.note)?.length ?? 0) > MAX_NOTE_LENGTH) {
    return `The note is longer than ${MAX_NOTE_LENGTH.toLocaleString('en')} characters`;
  }
  return undefined;
}

function findValueError(values: Values, units: GlucoseUnits): string | undefined {
  if (Object.values(values).includes(NaN)) {
    return 'A value is not a plain number';
  }
  return Object.values(validateValues(values, units))[0];
}

/** Converts a row to at most two valid readings, glucose first. */
export function parseRow(
  row: Row,
  timestamp: Timestamp | undefined,
  units: GlucoseUnits,
  now: Date,
): ParsedRow {
  const { line, cells } = row;
  const candidates = [...parseGlucose(cells, units), ...parseBloodPressure(cells)];
  if (candidates.length === 0) {
    return { line, readings: [], skipReason: 'No glucose or blood pressure value' };
  }
  if (timestamp === undefined) {
    const text = `${getTimestampText(cells)} ${cells.time_zone ?? ''}`.trim();
    const skipReason = text ? `${quoteCell(text)} is not a date and time` : 'No date and time';
    return { line, readings: [], skipReason };
  }
  const rowError =
    findRowError(row, units) ?? validateMeasurementTime(timestamp.measured_at, now).measured_at;
  if (rowError !== undefined) {
    return { line, readings: [], skipReason: rowError };
  }

  const parsedRow: ParsedRow = { line, readings: [] };
  for (const { text, values } of candidates) {
    const valueError = findValueError(values, units);
    if (valueError === undefined) {
      parsedRow.readings.push({ note: parseNote(cells.note), ...values, ...timestamp });
    } else {
      parsedRow.skipReason ??= `${valueError} (the file has ${quoteCell(text)})`;
    }
  }
  return parsedRow;
}
