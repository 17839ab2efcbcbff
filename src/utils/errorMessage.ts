import { t } from 'i18next';
import { ApiError, getFailureCode } from '../services/ApiError';

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  const [fieldMessage] = error instanceof ApiError ? Object.values(error.fieldErrors) : [];
  // The second key covers a code that a newer server added.
  return fieldMessage ?? t([`errors.${getFailureCode(error)}`, 'errors.internal_error']);
}
