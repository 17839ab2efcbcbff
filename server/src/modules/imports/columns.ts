const ALIASES_BY_COLUMN = {
  date: [
    'Date',
    'Date and Time',
    'Date/Time',
    'Measured at',
    'Measurement Date',
    'Timestamp',
    'Datum',
    'Datum und Zeit',
  ],
  time: ['Time', 'Measurement Time', 'Zeit', 'Uhrzeit'],
  time_zone: ['Time zone', 'UTC offset', 'Zeitzone'],
  glucose: [
    'Glucose',
    'Blood Glucose',
    'Blood Glucose Measurement',
    'Blood Sugar',
    'Blood Sugar Measurement',
    'BGValue',
    'Readings',
    'Blutzucker',
    'Blutzuckermessung',
    'Messungen',
  ],
  blood_pressure: ['Blood pressure', 'Blutdruck'],
  systolic: ['Systolic', 'SYS', 'Systolisch'],
  diastolic: ['Diastolic', 'DIA', 'Diastolisch'],
  pulse: ['Pulse', 'Heart rate', 'Puls'],
  meal_context: ['Meal context', 'Meal Marker', 'Tags', 'Mahlzeit-Markierung'],
  note: ['Note', 'Notes', 'Comment', 'Comments', 'Notiz', 'Notizen'],
};

export type Column = keyof typeof ALIASES_BY_COLUMN | 'glucose_mgdl' | 'glucose_mmol';

/** The column of each cell in a header row; undefined where the name is unknown. */
export type Header = (Column | undefined)[];

const UNIT_SUFFIX = /(mgdl|mmoll?|mmhg|bpm|beatsmin)$/;

const COLUMN_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_COLUMN).flatMap(([column, aliases]) =>
    aliases.map((alias) => [normalizeName(alias), column as Column]),
  ),
);

/** Removes differences in letter case, spacing and punctuation. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[^\p{L}\d]/gu, '');
}

function findColumn(cell: string): Column | undefined {
  const [name = '', unit] = normalizeName(cell).split(UNIT_SUFFIX);
  const column = COLUMN_BY_ALIAS.get(name);
  if (column === 'glucose' && unit === 'mgdl') {
    return 'glucose_mgdl';
  }
  return column === 'glucose' && unit?.startsWith('mmol') ? 'glucose_mmol' : column;
}

export function parseHeader(cells: string[]): Header {
  return cells.map(findColumn);
}

/** Either column can hold the whole timestamp. */
export function hasTimestampColumn(header: Header): boolean {
  return header.includes('date') || header.includes('time');
}

/** Returns the user-facing name of the first required column that `header` lacks. */
export function findMissingColumn(header: Header): string | undefined {
  if (!hasTimestampColumn(header)) {
    return 'Date';
  }
  if (header.includes('systolic')) {
    return header.includes('diastolic') ? undefined : 'Diastolic';
  }
  if (header.includes('diastolic')) {
    return 'Systolic';
  }
  const hasValues = header.some(
    (column) => column === 'blood_pressure' || column?.startsWith('glucose'),
  );
  return hasValues ? undefined : 'Glucose, Systolic or Diastolic';
}
