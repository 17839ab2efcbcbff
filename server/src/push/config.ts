import { createPrivateKey } from 'node:crypto';
import { attempt, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { createApnsSender } from './apns.js';
import { createFcmSender } from './fcm.js';
import type { PushSenders } from './sender.js';

const privateKeySchema = z.string().refine((pem) => {
  const [error] = attempt(() => createPrivateKey(pem));
  return error === null;
}, 'Expected a private key in PEM format');

const apnsConfigSchema = z.object({
  APNS_PRIVATE_KEY: privateKeySchema,
  APNS_KEY_ID: z.string().min(1),
  APNS_TEAM_ID: z.string().min(1),
  APNS_BUNDLE_ID: z.string().min(1),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

const fcmConfigSchema = z.object({
  FCM_PROJECT_ID: z.string().min(1),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: privateKeySchema,
});

function pickVariables(environment: NodeJS.ProcessEnv, prefix: string) {
  const variables = pickBy(environment, (_value, name) => String(name).startsWith(prefix));
  return Object.keys(variables).length > 0 ? variables : undefined;
}

/** A gateway is optional, but one of its variables makes the others required. */
export const pushConfigSchema = z.preprocess(
  (environment: NodeJS.ProcessEnv) => ({
    apns: pickVariables(environment, 'APNS_'),
    fcm: pickVariables(environment, 'FCM_'),
  }),
  z.object({ apns: apnsConfigSchema.optional(), fcm: fcmConfigSchema.optional() }),
);

export function createPushSenders({ apns, fcm }: z.output<typeof pushConfigSchema>): PushSenders {
  const senders: PushSenders = {};
  if (apns !== undefined) {
    senders.ios = createApnsSender(apns.APNS_BUNDLE_ID, {
      token: { key: apns.APNS_PRIVATE_KEY, keyId: apns.APNS_KEY_ID, teamId: apns.APNS_TEAM_ID },
      production: apns.APNS_ENVIRONMENT === 'production',
    });
  }
  if (fcm !== undefined) {
    const account = {
      projectId: fcm.FCM_PROJECT_ID,
      clientEmail: fcm.FCM_CLIENT_EMAIL,
      privateKey: fcm.FCM_PRIVATE_KEY,
    };
    senders.android = createFcmSender(account, fetch);
  }
  return senders;
}
