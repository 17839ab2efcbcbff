import { pressButton } from './actions';

export function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

/** Raises both questions. */
export const AMBIGUOUS_FILE = buildCsvFile('diary.csv', [
  'Date;Time;Glucose;Note',
  '03/04/2025;07:30;6,2;Café',
  '05/04/2025;19:05;7,8;',
]);

export async function chooseCsvFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (CSV|another) file$/);
  await (await chooser).setFiles(file);
}
