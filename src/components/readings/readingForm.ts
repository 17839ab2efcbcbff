import { t } from 'i18next';
import { date, object, string, ValidationError, type InferType } from 'yup';
import {
  mealContextValues,
  readingKindValues,
  type Reading,
  type ReadingKind,
} from '../../services/schema.generated';
import { phoneLocale } from '../../utils/locale';
import { getUtcOffsetMinutes } from '../../utils/localTime';
import {
  convertFromMgdl,
  convertToMgdl,
  getFlag,
  parseDecimal,
  validateMeasurementTime,
  validateValues,
  type GlucoseUnits,
} from '../../utils/readingRules';

/** The values are the typed texts, so `glucose_mgdl` is in the user's units until it is parsed. */
const fieldsSchema = object({
  kind: string().oneOf(readingKindValues).required(),
  glucose_mgdl: string().defined(),
  systolic: string().defined(),
  diastolic: string().defined(),
  pulse: string().defined(),
  meal_context: string().oneOf(mealContextValues).required(),
  measured_at: date().required(),
  note: string().trim().defined(),
});

export type ReadingFormValues = InferType<typeof fieldsSchema>;

export function createReadingFormSchema(units: GlucoseUnits) {
  return fieldsSchema.test((values) => {
    const errors = Object.entries({
      ...validateGlucoseUnits(values, units),
      ...validateValues(parseValues(values, units), units),
      ...validateMeasurementTime(values.measured_at, new Date()),
    }).map(([name, message]) => new ValidationError(message, undefined, name));
    return errors.length === 0 || new ValidationError(errors);
  });
}

/** Whether `glucoseText`, typed as mg/dL, is also a valid value in mmol/L. */
export function isPossiblyMmol(glucoseText: string, units: GlucoseUnits): boolean {
  const glucoseMgdl = convertToMgdl(parseNumber(glucoseText), 'mmol');
  const errors = validateValues({ kind: 'glucose', glucose_mgdl: glucoseMgdl });
  return units === 'mgdl' && errors.glucose_mgdl === undefined;
}

function validateGlucoseUnits({ kind, glucose_mgdl }: ReadingFormValues, units: GlucoseUnits) {
  const isFractional = !Number.isInteger(parseNumber(glucose_mgdl));
  return kind === 'glucose' && isFractional && isPossiblyMmol(glucose_mgdl, units)
    ? { glucose_mgdl: t('readings.unitsCheck.fractionalValue') }
    : {};
}

export function getReadingFormDefaults(
  kind: ReadingKind,
  units: GlucoseUnits,
  reading?: Reading,
): ReadingFormValues {
  return {
    kind,
    glucose_mgdl: reading?.glucose_mgdl ? formatGlucoseInput(reading.glucose_mgdl, units) : '',
    systolic: reading?.systolic?.toString() ?? '',
    diastolic: reading?.diastolic?.toString() ?? '',
    pulse: reading?.pulse?.toString() ?? '',
    meal_context: reading?.meal_context ?? 'random',
    measured_at: new Date(reading?.measured_at ?? Date.now()),
    note: reading?.note ?? '',
  };
}

export function createReading(id: string, values: ReadingFormValues, units: GlucoseUnits): Reading {
  const parsedValues = parseValues(values, units);
  return {
    id,
    ...parsedValues,
    flag: getFlag(parsedValues),
    measured_at: values.measured_at.toISOString(),
    utc_offset_minutes: getUtcOffsetMinutes(values.measured_at),
    note: values.note || null,
    source: 'manual',
    device_id: null,
    device_name: null,
    import_id: null,
  };
}

/** An unchanged glucose value keeps its precision, and an unchanged time keeps its UTC offset. */
export function editReading(
  original: Reading,
  values: ReadingFormValues,
  units: GlucoseUnits,
): Reading {
  const defaults = getReadingFormDefaults(original.kind, units, original);
  const reading = { ...createReading(original.id, values, units), import_id: original.import_id };
  if (values.glucose_mgdl === defaults.glucose_mgdl) {
    reading.glucose_mgdl = original.glucose_mgdl;
  }
  if (values.measured_at.getTime() === defaults.measured_at.getTime()) {
    reading.utc_offset_minutes = original.utc_offset_minutes;
  }
  return { ...reading, flag: getFlag(reading) };
}

/** Ignores what was typed for the other kind. */
function parseValues(values: ReadingFormValues, units: GlucoseUnits) {
  const { kind, meal_context } = values;
  if (kind === 'glucose') {
    const glucoseMgdl = convertToMgdl(parseNumber(values.glucose_mgdl), units);
    return {
      kind,
      glucose_mgdl: glucoseMgdl,
      meal_context,
      systolic: null,
      diastolic: null,
      pulse: null,
    };
  }
  return {
    kind,
    glucose_mgdl: null,
    meal_context: null,
    systolic: parseNumber(values.systolic),
    diastolic: parseNumber(values.diastolic),
    pulse: values.pulse.trim() === '' ? null : parseNumber(values.pulse),
  };
}

/** NaN is outside every limit, so text that is no number gets the limit's message. */
function parseNumber(text: string): number {
  return parseDecimal(text) ?? NaN;
}

/** Uses ASCII digits in every locale, since `parseDecimal` accepts no others. */
function formatGlucoseInput(glucoseMgdl: number, units: GlucoseUnits): string {
  const text = convertFromMgdl(glucoseMgdl, units).toFixed(units === 'mmol' ? 1 : 0);
  return phoneLocale.decimalSeparator === ',' ? text.replace('.', ',') : text;
}
