import { ApiError } from '../../http/errors.js';

const MAX_QUOTED_LENGTH = 40;

/** `userMessage` says what is wrong with the file and how to fix it. */
export function createFileError(message: string, userMessage: string): ApiError {
  return new ApiError('invalid_import_file', message, { fieldErrors: { file: userMessage } });
}

/** Formats text from the file for use in a user-facing message. */
export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}
