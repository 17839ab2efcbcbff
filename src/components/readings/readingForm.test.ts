import { buildReading } from '../../../test/factories/readings';
import { formatValue } from '../../utils/format/readings';
import {
  createReading,
  createReadingFormSchema,
  editReading,
  getReadingFormDefaults,
} from './readingForm';

function buildValues(overrides) {
  const kind = 'glucose_mgdl' in overrides ? 'glucose' : 'bp';
  return { ...getReadingFormDefaults(kind, 'mgdl'), ...overrides };
}

function listErrors(overrides, units = 'mgdl') {
  return createReadingFormSchema(units)
    .validate(buildValues(overrides), { abortEarly: false })
    .then(
      () => [],
      (error) => error.errors,
    );
}

const MGDL_ERRORS = ['Glucose must be between 20 and 600 mg/dL'];
const MMOL_ERRORS = ['Glucose must be between 1.1 and 33.3 mmol/L'];

it.each([
  ['19', 'mgdl', MGDL_ERRORS],
  ['20', 'mgdl', []],
  ['22,5', 'mgdl', ['Values in mg/dL have no decimals']],
  ['600', 'mgdl', []],
  ['601', 'mgdl', MGDL_ERRORS],
  ['', 'mgdl', MGDL_ERRORS],
  ['1e2', 'mgdl', MGDL_ERRORS],
  ['1.0', 'mmol', MMOL_ERRORS],
  ['1.1', 'mmol', []],
  ['33.3', 'mmol', []],
  ['33.4', 'mmol', MMOL_ERRORS],
])('validates glucose "%s" %s', async (text, units, expected) => {
  expect(await listErrors({ glucose_mgdl: text }, units)).toEqual(expected);
});

it.each([
  ['59', '40', '', ['Systolic must be between 60 and 260']],
  ['60', '30', '30', []],
  ['260', '160', '220', []],
  ['261', '80', '', ['Systolic must be between 60 and 260']],
  ['120', '29', '', ['Diastolic must be between 30 and 160']],
  ['200', '161', '', ['Diastolic must be between 30 and 160']],
  ['120', '80', '29', ['Pulse must be between 30 and 220']],
  ['120', '80', '221', ['Pulse must be between 30 and 220']],
  ['120', '120', '', ['Systolic must exceed diastolic']],
  ['120.5', '80', '', ['Systolic must be a whole number']],
])('validates %s/%s with pulse "%s"', async (systolic, diastolic, pulse, expected) => {
  expect(await listErrors({ systolic, diastolic, pulse })).toEqual(expected);
});

it.each([
  ['69', '3.8', 'random', 'low'],
  ['70', '3.9', 'random', 'normal'],
  ['139', '7.7', 'after_meal', 'normal'],
  ['140', '7.8', 'after_meal', 'high'],
  ['199', '11.0', 'before_meal', 'high'],
  ['200', '11.1', 'before_meal', 'very_high'],
  ['69', '3.8', 'fasting', 'low'],
  ['70', '3.9', 'fasting', 'normal'],
  ['99', '5.5', 'fasting', 'normal'],
  ['100', '5.6', 'fasting', 'high'],
  ['125', '6.9', 'fasting', 'high'],
  ['126', '7.0', 'fasting', 'very_high'],
])('flags %s mg/dL and %s mmol/L, %s, as %s', (mgdl, mmol, meal_context, expected) => {
  const flags = Object.entries({ mgdl, mmol }).map(
    ([units, text]) =>
      createReading('id', buildValues({ glucose_mgdl: text, meal_context }), units).flag,
  );

  expect(flags).toEqual([expected, expected]);
});

it.each([
  ['89', '60', 'low'],
  ['90', '60', 'normal'],
  ['129', '79', 'normal'],
  ['130', '79', 'high'],
  ['129', '80', 'high'],
  ['179', '119', 'high'],
  ['180', '79', 'very_high'],
  ['129', '120', 'very_high'],
])('flags %s/%s as %s', (systolic, diastolic, expected) => {
  expect(createReading('id', buildValues({ systolic, diastolic }), 'mgdl').flag).toBe(expected);
});

it.each([
  ['7,4', 'de-DE', '7,4'],
  ['7.4', 'de-DE', '7,4'],
  ['7,4', 'en-US', '7.4'],
  ['7.4', 'en-US', '7.4'],
  ['7.4', 'ar-EG', '٧٫٤'],
])(
  'keeps %s mmol/L in %s when it is saved twice, and displays %s',
  (text, languageTag, expected) => {
    jest.isolateModules(() => {
      const phoneLocale = { languageTag, decimalSeparator: expected[1] };
      jest.doMock('../../utils/locale', () => ({ phoneLocale, phoneCalendar: {} }));
      const form = require('./readingForm');
      const original = form.createReading('id', buildValues({ glucose_mgdl: text }), 'mmol');

      const reading = form.createReading(
        'id',
        form.getReadingFormDefaults('glucose', 'mmol', original),
        'mmol',
      );

      expect(reading.glucose_mgdl).toBeCloseTo(133.3184, 10);
      expect(require('../../utils/format/readings').formatValue(reading, 'mmol')).toBe(expected);
    });
  },
);

it('displays every value from 1.1 to 33.3 mmol/L as typed, after saving it again in mg/dL', () => {
  const texts = Array.from({ length: 323 }, (_, index) => ((index + 11) / 10).toFixed(1));

  const displayedTexts = texts
    .map((text) => createReading('id', buildValues({ glucose_mgdl: text }), 'mmol'))
    .map((reading) =>
      editReading(reading, getReadingFormDefaults('glucose', 'mgdl', reading), 'mgdl'),
    )
    .map((reading) => formatValue(reading, 'mmol'));

  expect(displayedTexts).toEqual(texts);
});

it.each([
  { changes: { note: 'In Paris' }, expected: 60 },
  { changes: { measured_at: new Date('2027-01-10T12:00Z') }, expected: -300 },
])('gives the UTC offset $expected after the edit $changes', ({ changes, expected }) => {
  const original = buildReading({ utc_offset_minutes: 60 });
  const values = { ...getReadingFormDefaults('glucose', 'mgdl', original), ...changes };

  expect(editReading(original, values, 'mgdl').utc_offset_minutes).toBe(expected);
});
