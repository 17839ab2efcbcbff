import type { FileSharing } from '../../src/adapters/fileSharing';

/** Replaces the share sheet with a browser download. */
export function createFakeFileSharing(): FileSharing {
  const objectUrls: string[] = [];

  return {
    createFile(fileName, mimeType) {
      const chunks: BlobPart[] = [];
      return {
        appendBytes: (bytes) => chunks.push(bytes.slice()),
        openShareSheet() {
          const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
          objectUrls.push(href);
          Object.assign(document.createElement('a'), { href, download: fileName }).click();
          return Promise.resolve();
        },
        deleteFile: () => chunks.splice(0),
      };
    },
    deleteFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
