import { z } from 'zod';
import { cursorSchema } from '../../http/pagination.js';
import { createTextSchema, instantOutputSchema } from '../../http/schemas.js';
import { flaggedValuesSchema } from '../readings/schemas.js';
import { granteeRoleEnum, scopeEnum } from './tables.js';

const scopeSchema = z.enum(scopeEnum.enumValues).meta({ id: 'Scope' });
const granteeRoleSchema = z.enum(granteeRoleEnum.enumValues).meta({ id: 'GranteeRole' });

export const scopeInputSchema = z.object({ scope: scopeSchema });

export const inviteInputSchema = z
  .object({ grantee_role: granteeRoleSchema, scope: scopeSchema })
  .meta({ id: 'InviteInput' });
export type InviteInput = z.output<typeof inviteInputSchema>;

export const inviteSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    ...inviteInputSchema.shape,
    expires_at: instantOutputSchema,
  })
  .meta({ id: 'Invite' });

export const inviteCodeInputSchema = z.object({
  code: createTextSchema(50)
    .min(1)
    .transform((code) => code.replaceAll(/[\s-]/g, '').toUpperCase()),
});

export const grantSchema = z
  .object({
    id: z.string(),
    owner_id: z.string(),
    owner_name: z.string(),
    grantee_id: z.string(),
    grantee_name: z.string(),
    grantee_photo_url: z.string().nullable(),
    ...inviteInputSchema.shape,
    created_at: instantOutputSchema,
    last_viewed_at: instantOutputSchema
      .nullable()
      .describe("When the grantee last opened the owner's readings, to within 5 minutes."),
  })
  .meta({ id: 'Grant' });

export const grantQuerySchema = z.object({
  direction: z.enum(['outgoing', 'incoming']).default('outgoing'),
  cursor: cursorSchema,
});
export type GrantQuery = z.output<typeof grantQuerySchema>;

const averageSchema = flaggedValuesSchema
  .extend({ reading_count: z.number() })
  .meta({ id: 'Average' });

export const averagesSchema = z
  .object({ glucose: averageSchema.nullable(), bp: averageSchema.nullable() })
  .meta({ id: 'Averages', description: 'A kind is null if it is out of scope or has no reading.' });
export type Averages = z.output<typeof averagesSchema>;

export const accessSchema = z.object({
  grant_id: z.string(),
  ...inviteInputSchema.shape,
  conditions: z.array(z.string()).nullable().describe('Null unless scope is both.'),
});

export const appointmentSharingSchema = accessSchema.extend({ averages: averagesSchema }).meta({
  id: 'AppointmentSharing',
  description: 'What the patient currently shares with the doctor. The averages cover 30 days.',
});
