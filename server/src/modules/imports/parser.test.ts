import { describe, expect, it } from 'vitest';
import { parseFile } from './parser.js';

const NOW = new Date('2027-02-01T12:00:00Z');
const GLUCOSE_HEADER = 'Date,Glucose (mg/dL),Note';
const BP_HEADER = 'Date,Time,Systolic,Diastolic,Pulse';

async function parseCsv(csv, options = {}) {
  const file = await parseFile(Buffer.from(csv), { time_zone: 'UTC', ...options }, NOW);
  const readings = [];
  const skippedRows = [];
  for await (const row of file.rows) {
    readings.push(...row.readings);
    if (row.skipReason !== undefined) {
      skippedRows.push({ line: row.line, reason: row.skipReason });
    }
  }
  return { units: file.units, readings, skippedRows };
}

function buildCsvWithDates(...dates) {
  return [GLUCOSE_HEADER, ...dates.map((date) => `"${date}",110,`)].join('\n');
}

describe('file structure', () => {
  const header = 'Date,Glucose (mmol/L),Note';
  const row = '2025-03-14 07:30,7.4,café';

  it.each([
    ['semicolons and a decimal comma', 'Date;Glucose (mmol/L);Note\n2025-03-14 07:30;7,4;café'],
    ['a quoted decimal comma', `${header}\n2025-03-14 07:30,"7,4",café`],
    ['tabs', 'Date\tTags\tGlucose (mmol/L)\tNote\n2025-03-14 07:30\t\t7.4\tcafé'],
    ['upper-case column names', `${header.toUpperCase()}\n${row}`],
    ['another column order', 'Note,Glucose (mmol/L),Date\ncafé,7.4,2025-03-14 07:30'],
    ['spaces around cells', `${header}\n 2025-03-14 07:30 , 7.4 , "café" `],
    ['CRLF line ends', `${header}\r\n${row}\r\n`],
    ['CR line ends', `${header}\r${row}\r`],
    ['a byte order mark', `\uFEFF${header}\n${row}`],
    ['empty rows', `\n${header}\n\n,,\n${row}\n  \n`],
    ['title rows', `sep=,\nMy diary; 2025\nDate,2025-03-20\n\n${header}\n${row}`],
    ['a row of units', `${header}\n-,mmol/L,\n${row}`],
  ])('reads a file with %s', async (_name, csv) => {
    const result = await parseCsv(csv);

    expect(result).toMatchObject({
      readings: [
        { measured_at: new Date('2025-03-14T07:30Z'), glucose_mgdl: 133.3184, note: 'café' },
      ],
      skippedRows: [],
    });
  });

  it('ignores a further table of other measurements', async () => {
    const csv = `${BP_HEADER}\nMar 14 2025,07:30,129,79,68\n\nWeight\nDate,Time,Weight (lb),Fat,Muscle\nMar 14 2025,07:40,180,35,40`;

    const result = await parseCsv(csv);

    expect(result).toMatchObject({ readings: [{ systolic: 129 }], skippedRows: [] });
  });

  it('reads a further table of readings by its own header', async () => {
    const csv = `${BP_HEADER}\nMar 14 2025,07:30,129,79,68\n${GLUCOSE_HEADER}\n2025-03-14 07:40,110,`;

    const { readings } = await parseCsv(csv);

    expect(readings).toMatchObject([{ systolic: 129 }, { glucose_mgdl: 110 }]);
  });

  it.each([
    ['no content', '', 'is empty'],
    ['only a header', BP_HEADER, 'no readings'],
    ['an unknown layout', 'Date,Steps\n2025-03-14,900', 'no Glucose, Systolic or Diastolic column'],
    ['no diastolic column', 'Date,SYS\n2025-03-14 07:30,120', 'no Diastolic column'],
    ['no systolic column', 'Date,DIA\n2025-03-14 07:30,80', 'no Systolic column'],
    ['no timestamp column', 'SYS,DIA\n120,80', 'no Date column'],
    ['times without dates', 'Time,SYS,DIA\n07:30,120,80', 'no readable Date column'],
    ['dates without times', 'Date,SYS,DIA\n2025-03-14,120,80', 'no readable Time column'],
    ['an unsupported unit', 'Date,Glucose (g/L)\n2025-03-14 07:30,1.2', 'no Glucose'],
    ['an unclosed quote', `${header}\n${row}\n2025-03-15 07:30,7.4,"a\n${row}`, 'Row 3'],
    [
      'an unclosed quote below a title',
      `Diary\n\n${header}\n2025-03-15 07:30,7.4,"a\n${row}`,
      'Row 4',
    ],
    ['Latin-1 encoding', Buffer.from(`${header}\n${row}`, 'latin1'), 'CSV UTF-8'],
    ['UTF-16 encoding', Buffer.from(`\uFEFF${header}\n${row}`, 'utf16le'), 'CSV UTF-8'],
  ])('rejects a file with %s', async (_name, csv, message) => {
    await expect(parseCsv(csv)).rejects.toMatchObject({
      code: 'invalid_import_file',
      details: { fieldErrors: { file: expect.stringContaining(message) } },
    });
  });
});

describe('dates and times', () => {
  it.each([
    ['2025-03-14T19:05', '2025-03-14T19:05Z'],
    ['2025/03/14 19:05:09', '2025-03-14T19:05:09Z'],
    ['14/03/2025 19:05', '2025-03-14T19:05Z'],
    ['14-03-2025 19:05', '2025-03-14T19:05Z'],
    ['14.03.25 19:05', '2025-03-14T19:05Z'],
    ['03/14/25 19:05', '2025-03-14T19:05Z'],
    ['3/14/2025 7:05\u202FPM', '2025-03-14T19:05Z'],
    ['3/14/2025 7:05\u00A0p.m.', '2025-03-14T19:05Z'],
    ['14-Mar-25 19:05', '2025-03-14T19:05Z'],
    ['14 Sept 2025 19:05', '2025-09-14T19:05Z'],
    ['March 14, 2025, 12:05 AM', '2025-03-14T00:05Z'],
    ['OCT 14 2025 12:05 PM', '2025-10-14T12:05Z'],
    ['03/03/2025 19:05', '2025-03-03T19:05Z'],
  ])('reads %s', async (text, expected) => {
    const { readings } = await parseCsv(buildCsvWithDates(text));

    expect(readings).toMatchObject([{ measured_at: new Date(expected) }]);
  });

  it.each([
    ['2025-03-09 01:30', '2025-03-09T06:30Z', -300],
    ['2025-03-09 03:30', '2025-03-09T07:30Z', -240],
    ['2025-11-02 02:30', '2025-11-02T07:30Z', -300],
    ['2025-03-14T07:30:00Z', '2025-03-14T07:30Z', 0],
    ['2025-03-14T07:30:00.123+05:30', '2025-03-14T02:00:00.123Z', 330],
    ['2025-03-14 07:30:00 -0330', '2025-03-14T11:00Z', -210],
  ])('resolves the offset of %s for a phone in New York', async (text, instant, offset) => {
    const { readings } = await parseCsv(buildCsvWithDates(text), { time_zone: 'America/New_York' });

    expect(readings).toMatchObject([
      { measured_at: new Date(instant), utc_offset_minutes: offset },
    ]);
  });

  it.each(['GMT+01:00', 'Europe/Vienna'])(
    "prefers the column value %s to the phone's zone",
    async (zone) => {
      const csv = `Date,Time,Blood Sugar Measurement (mg/dL),Timezone\n"Mar 14, 2025",7:30:00 AM,110,${zone}`;

      const { readings } = await parseCsv(csv, { time_zone: 'America/New_York' });

      expect(readings).toMatchObject([
        { measured_at: new Date('2025-03-14T06:30Z'), utc_offset_minutes: 60 },
      ]);
    },
  );

  it('takes the date order from a later row', async () => {
    const { readings } = await parseCsv(buildCsvWithDates('03/04/2025 07:30', '13/04/2025 07:30'));

    expect(readings[0].measured_at).toEqual(new Date('2025-04-03T07:30Z'));
  });

  it.each([
    ['no row determines it', []],
    ['rows contradict each other', ['13/04/2025 07:30', '04/14/2025 07:30']],
  ])('requires the date order when %s', async (_name, otherDates) => {
    await expect(
      parseCsv(buildCsvWithDates('03/04/2025 07:30', ...otherDates)),
    ).rejects.toMatchObject({
      code: 'import_date_order_required',
      details: { fieldErrors: { date_order: expect.stringContaining('“03/04/2025 07:30”') } },
    });
  });

  it.each([
    ['day_first', '2025-04-03T07:30Z'],
    ['month_first', '2025-03-04T07:30Z'],
  ])('applies the date order %s', async (dateOrder, expected) => {
    const { readings } = await parseCsv(buildCsvWithDates('03/04/2025 07:30'), {
      date_order: dateOrder,
    });

    expect(readings[0].measured_at).toEqual(new Date(expected));
  });
});

describe('glucose', () => {
  it.each([
    ['Blood Sugar Measurement (mmol/L)', 'mmol'],
    ['Blutzuckermessung (mg/dL)', 'mgdl'],
    ['BGValue[mmol/L]', 'mmol'],
    ['Readings [mg/dL]', 'mgdl'],
  ])('takes the units from the column name %s', async (columnName, expected) => {
    const { units } = await parseCsv(`Date,${columnName}\n2025-03-14 07:30,25`);

    expect(units).toBe(expected);
  });

  it('requires the units when the column name has none', async () => {
    await expect(parseCsv('Date,Glucose\n2025-03-14 07:30,25')).rejects.toMatchObject({
      code: 'import_units_required',
      details: { fieldErrors: { units: expect.stringContaining('“25”') } },
    });
  });

  it.each([
    ['Glucose', 450.4],
    ['Glucose (mg/dL)', 25],
  ])('applies the units option only without a declared unit: %s', async (columnName, expected) => {
    const { readings } = await parseCsv(`Date,${columnName}\n2025-03-14 07:30,25`, {
      units: 'mmol',
    });

    expect(readings[0].glucose_mgdl).toBeCloseTo(expected);
  });

  it.each([
    ['Nüchtern', 'fasting'],
    ['Before Meal', 'before_meal'],
    ['Dinner,After the meal', 'after_meal'],
    ['Before the meal,Fasting', 'fasting'],
    ['Not fasting', null],
    ['No mark', null],
  ])('reads the meal marker %s as %s', async (marker, expected) => {
    const csv = `#,Datum und Zeit,Messungen [mg/dL],Mahlzeit-Markierung\n1,14.03.25 07:30,110,"${marker}"`;

    const { readings } = await parseCsv(csv);

    expect(readings).toMatchObject([{ meal_context: expected }]);
  });
});

describe('skipped rows', () => {
  it.each([
    ['2025-03-15 07:30,601,', 'Glucose must be between 20 and 600 mg/dL (the file has “601”)'],
    ['2025-03-15 07:30,HI,', 'A value is not a plain number (the file has “HI”)'],
    ['2025-03-15 07:30,,', 'No glucose or blood pressure value'],
    ['2025-02-30 07:30,110,', '“2025-02-30 07:30” is not a date and time'],
    ['2025-03-15 24:30,110,', '“2025-03-15 24:30” is not a date and time'],
    ['25-03-15 07:30,110,', '“25-03-15 07:30” is not a date and time'],
    ['2025-03-15 07:30 CST,110,', '“2025-03-15 07:30 CST” is not a date and time'],
    [',110,', 'No date and time'],
    ['2027-02-01 12:11,110,', 'The time cannot be in the future'],
    ['2025-03-15 07:30,110,a,b', 'This row has more cells than the file has columns'],
  ])('gives the line and reason for %s', async (row, reason) => {
    const result = await parseCsv(`${GLUCOSE_HEADER}\n2025-03-14 07:30,99,\n\n${row}`);

    expect(result).toMatchObject({
      readings: [{ glucose_mgdl: 99 }],
      skippedRows: [{ line: 4, reason }],
    });
  });

  it.each([
    [1000, 1],
    [1001, 0],
  ])('reads a row with a %i-character note into %i readings', async (noteLength, readingCount) => {
    const { readings } = await parseCsv(
      `${GLUCOSE_HEADER}\n2025-03-14 07:30,99,${'a'.repeat(noteLength)}`,
    );

    expect(readings).toHaveLength(readingCount);
  });

  it('does not truncate a value at an unquoted decimal comma', async () => {
    const result = await parseCsv('Date,Glucose (mmol/L),Note\n2025-03-14 07:30,7,4,');

    expect(result).toMatchObject({ readings: [], skippedRows: [{ line: 2 }] });
  });

  it('keeps the valid reading of a row with both kinds', async () => {
    const result = await parseCsv(
      'Date,Glucose (mg/dL),Blood pressure\n2025-03-14 07:30,99,120/130',
    );

    expect(result).toMatchObject({
      readings: [{ glucose_mgdl: 99 }],
      skippedRows: [{ reason: 'Systolic must exceed diastolic (the file has “120/130”)' }],
    });
  });
});
