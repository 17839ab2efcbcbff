import type { FailureCode } from '../../services/ApiError';

const UNEXPECTED = 'Something went wrong. Please try again.';

export const errors = {
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  malformed_request: UNEXPECTED,
  internal_error: UNEXPECTED,
  unauthenticated: 'You’ve been signed out. Please sign in again.',
  forbidden: 'Access removed',
  not_found: 'This is no longer available.',
  payload_too_large: 'That file is too large.',
  invalid_input: 'Please check what you entered.',
  rate_limited: 'Too many tries. Please wait a while and try again.',
  mail_unavailable:
    'We couldn’t send the e-mail. Check the address, or try again in a few minutes.',
  invalid_login_code:
    'That code is wrong or has expired. Use the newest e-mail, or ask for a new code.',
  invalid_login_link: 'That link has expired or was already used. Ask for a new code.',
  role_already_set:
    'This account is already set up as a doctor. Go back and choose “Doctor or health expert”.',
  invalid_photo: 'We couldn’t read that photo. Please choose another.',
  slot_taken: 'Slot just taken',
  slot_in_past: 'That time has already passed.',
  slot_overlap: 'That overlaps a time you already offer.',
  recurrence_rule_overlap: 'These hours overlap weekly hours you already have.',
  appointment_limit_reached: 'You already have 3 upcoming visits. Cancel one to book another.',
  appointment_same_day: 'You already have a visit with this doctor on that day.',
  appointment_overlap: 'You have another visit at that time.',
  undo_expired: 'It’s too late to undo. You can manage the visit in Visits.',
  slot_booked: 'A patient has booked this time. Cancel the visit first.',
  slot_doctor_mismatch: 'Choose a time with the same doctor.',
  absence_overlap: 'These days overlap time off you already have.',
  appointment_not_booked: 'This visit has already been cancelled or closed.',
  appointment_not_started: 'This visit hasn’t started yet.',
  appointment_not_completed: 'You can rate a visit once the doctor has confirmed it.',
  appointment_already_rated: 'You’ve already rated this visit.',
  cancellation_expired: 'This visit starts in less than 2 hours. Please contact the clinic.',
  rating_expired: 'A visit can be rated for 30 days.',
  rating_edit_expired: 'A rating can be changed for 7 days.',
  reading_not_editable: 'Readings from a meter can’t be edited.',
  invalid_import_file: 'We couldn’t read that file.',
  import_date_order_required: 'Choose how the dates in the file are written.',
  import_units_required: 'Choose the glucose unit of the file.',
} satisfies Record<FailureCode, string>;
