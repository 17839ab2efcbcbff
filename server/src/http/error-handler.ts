import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors.js';
import { ApiError } from './errors.js';

// Express and its body parsers report a bad request as an error with a 4xx `status`.
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });
const abortedDownloadSchema = z.object({ code: z.literal('ERR_STREAM_PREMATURE_CLOSE') });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unreachable or overloaded');
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) {
    return new ApiError('internal_error', 'Internal server error');
  }
  if (clientError.data.status === 413) {
    return new ApiError('payload_too_large', 'The request body exceeds the size limit');
  }
  return new ApiError('malformed_request', 'The request URL or body cannot be parsed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    if (response.destroyed && abortedDownloadSchema.safeParse(error).success) {
      return;
    }
    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500) {
      logger.error({ error }, 'Request failed');
    }
    if (response.headersSent) {
      // Closing the socket keeps the client from accepting a truncated file as complete.
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', details.retryAfterSeconds);
    }
    response.status(status).type('json').json({ code, message, field_errors: details.fieldErrors });
  };
}
