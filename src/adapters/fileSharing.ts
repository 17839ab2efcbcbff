export interface ShareableFile {
  appendBytes: (bytes: Uint8Array) => void;
  /** Resolves when the share sheet closes. */
  openShareSheet: () => Promise<void>;
  deleteFile: () => void;
}

export interface FileSharing {
  /** Creates an empty temporary file, and replaces an earlier one of the same name. */
  createFile: (fileName: string, mimeType: string) => ShareableFile;
  /** Deletes every file that `createFile` created, also in earlier launches. */
  deleteFiles: () => void;
}
