import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { CsvPicker } from '../csvPicker';

// On Android, a file has the type that the app which saved it declared.
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/x-csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const nativeCsvPicker: CsvPicker = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({
      type: CSV_MIME_TYPES,
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (asset === undefined) {
      return undefined;
    }
    const file = new File(asset.uri);
    try {
      const bytes = file.size > maxByteCount ? undefined : await file.arrayBuffer();
      return { name: asset.name, bytes };
    } finally {
      // iOS always returns a temporary copy. On Android, `asset.uri` is the user's original.
      if (Platform.OS === 'ios') {
        file.delete();
      }
    }
  },
};
