import { sendRequest } from './apiClient';
import type { QueryParams } from './types';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/** Covers a slow upload of MAX_IMPORT_BYTES and about a minute on the server. */
const IMPORT_TIMEOUT_MS = 300_000;

export interface ImportFile {
  name: string;
  bytes: ArrayBuffer;
}

export type ImportAnswers = Pick<QueryParams<'post', '/imports'>, 'date_order' | 'units'>;

export interface UploadOptions {
  isDryRun: boolean;
  signal?: AbortSignal;
}

/** `onProgress` receives the uploaded fraction of the file, from 0 to 1. */
export function uploadImportFile(
  file: ImportFile,
  answers: ImportAnswers,
  onProgress: (fraction: number) => void,
  { isDryRun, signal }: UploadOptions,
) {
  return sendRequest('post', '/imports', {
    query: {
      ...answers,
      dry_run: String(isDryRun),
      file_name: file.name,
      time_zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    body: file.bytes,
    contentType: 'text/csv',
    signal,
    config: {
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  });
}

export function fetchImports(cursor: string | undefined, signal: AbortSignal) {
  return sendRequest('get', '/imports', { query: { cursor }, signal });
}

export function deleteImport(id: string) {
  return sendRequest('delete', '/imports/{id}', { path: { id } });
}
