import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///mock/cache/shared-files/readings.csv';

function writeFile(...texts) {
  const file = nativeFileSharing.createFile('readings.csv', 'text/csv');
  texts.forEach((text) => file.appendBytes(new TextEncoder().encode(text)));
  return file;
}

it('shares a file that holds the chunks in order', async () => {
  await writeFile('Time,', 'Type').openShareSheet();

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'text/csv' });
  expect(await new File(FILE_URI).text()).toBe('Time,Type');
});

it('replaces an earlier file of the same name', async () => {
  writeFile('first export');

  writeFile('second');

  expect(await new File(FILE_URI).text()).toBe('second');
});

it('deletes one file and keeps the others', () => {
  writeFile('Time');

  nativeFileSharing.createFile('report.pdf', 'application/pdf').deleteFile();

  expect(new File('file:///mock/cache/shared-files/report.pdf').exists).toBe(false);
  expect(new File(FILE_URI).exists).toBe(true);
});

it('deletes its files, and succeeds when there are none', () => {
  writeFile('Time');

  nativeFileSharing.deleteFiles();
  nativeFileSharing.deleteFiles();

  expect(new File(FILE_URI).exists).toBe(false);
});
