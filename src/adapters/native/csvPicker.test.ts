import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { nativeCsvPicker } from './csvPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** A byte order mark and an invalid UTF-8 byte. Decoding would alter both. */
const BYTES = [0xef, 0xbb, 0xbf, 0xe4];

function mockSelection() {
  const file = new File(Paths.cache, 'document-1');
  file.create({ overwrite: true });
  file.write(Uint8Array.from(BYTES));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'readings.csv' }],
  });
  return file;
}

it('returns the unaltered bytes of a file at the size limit', async () => {
  mockSelection();

  const { name, bytes } = await nativeCsvPicker.pickFile(4);

  expect(name).toBe('readings.csv');
  expect([...new Uint8Array(bytes)]).toEqual(BYTES);
});

it('returns no bytes for a file above the size limit', async () => {
  mockSelection();

  expect(await nativeCsvPicker.pickFile(3)).toEqual({ name: 'readings.csv', bytes: undefined });
});

it.each([3, 4])(
  'deletes the iOS copy and keeps the Android original with a limit of %i bytes',
  async (maxByteCount) => {
    const file = mockSelection();

    await nativeCsvPicker.pickFile(maxByteCount);

    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ copyToCacheDirectory: false }),
    );
    expect(file.exists).toBe(Platform.OS === 'android');
  },
);

it('resolves to undefined when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeCsvPicker.pickFile(4)).toBeUndefined();
});
