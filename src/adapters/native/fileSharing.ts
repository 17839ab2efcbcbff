import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../fileSharing';

const DIRECTORY_NAME = 'shared-files';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const nativeFileSharing: FileSharing = {
  createFile(fileName, mimeType) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      // The file outlives the sheet, because on Android the receiving app may read it later.
      openShareSheet: () => shareAsync(file.uri, { mimeType }),
      deleteFile: () => deleteIfExists(file),
    };
  },

  deleteFiles: () => deleteIfExists(new Directory(Paths.cache, DIRECTORY_NAME)),
};
