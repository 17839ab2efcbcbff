/** `files` maps each stored file's name to its text, and `sharedTexts` lists what was shared. */
export function createTestFileSharing() {
  const files = new Map();
  const sharedTexts = [];

  return {
    files,
    sharedTexts,
    createFile(fileName) {
      files.set(fileName, '');
      return {
        appendBytes: (bytes) => files.set(fileName, files.get(fileName) + Buffer.from(bytes)),
        openShareSheet: async () => void sharedTexts.push(files.get(fileName)),
        deleteFile: () => files.delete(fileName),
      };
    },
    deleteFiles: () => files.clear(),
  };
}
