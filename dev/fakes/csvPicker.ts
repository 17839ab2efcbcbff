import { getDocumentAsync } from 'expo-document-picker';
import type { CsvPicker } from '../../src/adapters/csvPicker';

export const fakeCsvPicker: CsvPicker = {
  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        name: file.name,
        bytes: file.size > maxByteCount ? undefined : await file.arrayBuffer(),
      }
    );
  },
};
