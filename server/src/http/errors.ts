import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  slot_taken: 409,
  payload_too_large: 413,
  invalid_input: 422,
  invalid_login_code: 422,
  invalid_login_link: 422,
  role_already_set: 422,
  invalid_photo: 422,
  slot_in_past: 422,
  slot_overlap: 422,
  slot_booked: 422,
  slot_doctor_mismatch: 422,
  recurrence_rule_overlap: 422,
  absence_overlap: 422,
  appointment_limit_reached: 422,
  appointment_same_day: 422,
  appointment_overlap: 422,
  appointment_not_booked: 422,
  appointment_not_started: 422,
  appointment_not_completed: 422,
  appointment_already_rated: 422,
  undo_expired: 422,
  cancellation_expired: 422,
  rating_expired: 422,
  rating_edit_expired: 422,
  reading_not_editable: 422,
  invalid_import_file: 422,
  import_date_order_required: 422,
  import_units_required: 422,
  profile_incomplete: 422,
  invalid_invite_code: 422,
  invite_expired: 422,
  invite_used: 422,
  invite_self_acceptance: 422,
  invite_requires_doctor: 422,
  invite_requires_verification: 422,
  invite_limit_reached: 422,
  doctor_unavailable: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
};

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Maps a field name to the text that the user sees beside that field. */
export const fieldErrorsSchema = z.record(z.string(), z.string());
export type FieldErrors = z.infer<typeof fieldErrorsSchema>;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    field_errors: fieldErrorsSchema.optional(),
  })
  .meta({ id: 'ErrorBody' });

interface ApiErrorDetails extends ErrorOptions {
  fieldErrors?: FieldErrors;
  retryAfterSeconds?: number;
}

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message, details);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createInputError(fieldErrors: FieldErrors): ApiError {
  const fieldNames = Object.keys(fieldErrors).join(', ');
  return new ApiError('invalid_input', `Invalid value for: ${fieldNames}`, { fieldErrors });
}

/** Also covers another user's resource, so that the response does not reveal whether `id` exists. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `No ${resourceName} with id ${id}`);
}
