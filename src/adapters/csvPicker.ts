export interface PickedFile {
  name: string;
  /** Undefined if the file exceeds `maxByteCount`. */
  bytes: ArrayBuffer | undefined;
}

export interface CsvPicker {
  /** Resolves to undefined when the user cancels. Leaves no copy of the file on disk. */
  pickFile: (maxByteCount: number) => Promise<PickedFile | undefined>;
}
