import { useAdapters } from '../../contexts/AdaptersContext';

/** Returns a function that streams a download to a shareable file, and deletes it on failure. */
export function useFileDownload() {
  const { fileSharing } = useAdapters();

  return async function downloadToFile<Result>(
    fileName: string,
    mimeType: string,
    startDownload: (onChunk: (bytes: Uint8Array) => void) => Promise<Result>,
  ) {
    const file = fileSharing.createFile(fileName, mimeType);
    try {
      return { file, result: await startDownload(file.appendBytes) };
    } catch (error) {
      file.deleteFile();
      throw error;
    }
  };
}
