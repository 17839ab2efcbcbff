import type { z } from 'zod';
import type { FieldErrors } from './errors.js';

/** Returns the user-facing text for an issue whose schema declares no message. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'This is required';
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `Use at most ${issue.maximum.toLocaleString('en')} characters`;
  }
  return 'This is not a valid value';
}

/** Keeps the first message of each field, keyed by the innermost field name of its path. */
export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    const fieldName = issue.path.findLast((segment) => typeof segment === 'string') ?? 'body';
    fieldErrors[fieldName] ??= issue.message;
  }
  return fieldErrors;
}
