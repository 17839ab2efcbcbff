import { z } from 'zod';
import { userSchema } from '../users/schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address like name@example.com'));

export const linkTokenSchema = z.string().regex(/^[\w-]{1,100}$/);

export const loginRequestSchema = z.object({ email: emailSchema });

export const credentialsSchema = z
  .union([
    z.object({ email: emailSchema, code: z.string().regex(/^\d{6}$/, 'Enter the 6-digit code') }),
    z.object({ link_token: linkTokenSchema }),
  ])
  .meta({ id: 'Credentials' });
export type Credentials = z.output<typeof credentialsSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
