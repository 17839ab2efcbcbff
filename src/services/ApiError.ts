import type { ErrorBody, ErrorCode } from './schema.generated';

/** The server's codes, plus two for a request that received no response. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

const TRANSIENT_CODES: FailureCode[] = [
  'offline',
  'timeout',
  'internal_error',
  'database_unavailable',
];

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: ErrorBody['field_errors'];
}

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly status?: number;
  readonly fieldErrors: NonNullable<ErrorBody['field_errors']>;

  constructor(code: FailureCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.fieldErrors ?? {};
  }
}

/** `body` is partial because the error page of a proxy has none of the server's fields. */
export function createResponseError(status: number, body: Partial<ErrorBody>): ApiError {
  const { code = 'internal_error', message = `Request failed with status ${status}` } = body;
  return new ApiError(code, message, { status, fieldErrors: body.field_errors });
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** Whether the same request may succeed when it is repeated. */
export function isTransientFailure(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getFailureCode(error));
}
