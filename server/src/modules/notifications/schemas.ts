import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, instantOutputSchema } from '../../http/schemas.js';
import { PUSH_PLATFORMS } from '../../push/sender.js';
import { appointmentSchema } from '../appointments/schemas.js';
import { readingSchema } from '../readings/schemas.js';
import { grantSchema } from '../sharing/schemas.js';

const baseNotificationSchema = z.object({
  id: z.string(),
  created_at: instantOutputSchema,
  read_at: instantOutputSchema.nullable(),
});

const appointmentNotificationSchema = baseNotificationSchema.extend({
  starts_at: instantOutputSchema.describe("The appointment's start as of created_at."),
  appointment: appointmentSchema
    .pick({ id: true, status: true, time_zone: true, cancel_reason: true, doctor_id: true })
    .extend({ doctor_name: z.string().nullable(), patient_name: z.string().nullable() })
    .meta({ id: 'NotificationAppointment' }),
});

const alertNotificationSchema = baseNotificationSchema.extend({
  patient: z.object({ id: z.string(), name: z.string() }),
});

const notificationSchema = z
  .discriminatedUnion('type', [
    appointmentNotificationSchema
      .extend({ type: z.literal('appointment_booked') })
      .meta({ id: 'AppointmentBookedNotification' }),
    appointmentNotificationSchema
      .extend({
        type: z.literal('appointment_rescheduled'),
        previous_starts_at: instantOutputSchema,
      })
      .meta({ id: 'AppointmentRescheduledNotification' }),
    appointmentNotificationSchema
      .extend({ type: z.literal('appointment_cancelled') })
      .meta({ id: 'AppointmentCancelledNotification' }),
    appointmentNotificationSchema
      .extend({ type: z.literal('appointment_reminder') })
      .meta({ id: 'AppointmentReminderNotification' }),
    baseNotificationSchema
      .extend({ type: z.literal('invite_accepted'), grant: grantSchema })
      .meta({ id: 'InviteAcceptedNotification' }),
    alertNotificationSchema
      .extend({ type: z.literal('reading_alert'), reading: readingSchema })
      .meta({ id: 'ReadingAlertNotification' }),
    alertNotificationSchema
      .extend({
        type: z.literal('reading_summary'),
        readings: z.array(readingSchema).describe('1 to 20 earlier readings, newest first.'),
        has_more_readings: z.boolean().describe('Whether older readings were omitted.'),
      })
      .meta({ id: 'ReadingSummaryNotification' }),
  ])
  .meta({ id: 'Notification' });
export type InboxItem = z.input<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unread_count: z.number() });

export const inboxPageSchema = createPageSchema(notificationSchema)
  .extend(unreadCountSchema.shape)
  .meta({ id: 'NotificationPage' });

export const markReadInputSchema = z
  .object({ ids: z.array(idSchema).max(500).optional().describe('Omit to mark all as read.') })
  .default({});

export const pushTokenInputSchema = z
  .object({
    platform: z.enum(PUSH_PLATFORMS),
    // APNs takes the token as a URL path segment.
    token: z.string().regex(/^[\w:-]{1,1000}$/),
  })
  .meta({ id: 'PushTokenInput' });
export type PushTokenInput = z.output<typeof pushTokenInputSchema>;
