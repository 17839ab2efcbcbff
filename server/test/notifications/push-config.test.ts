import { expect, it } from 'vitest';
import { z } from 'zod';
import { createPushSenders, pushConfigSchema } from '../../src/push/config.js';
import { APNS_PRIVATE_KEY, FCM_PRIVATE_KEY } from '../support/push-gateway.js';

const APNS_VARIABLES = {
  APNS_PRIVATE_KEY,
  APNS_KEY_ID: 'KEY123',
  APNS_TEAM_ID: 'TEAM123',
  APNS_BUNDLE_ID: 'com.example.wellnear',
};
const FCM_VARIABLES = {
  FCM_PRIVATE_KEY,
  FCM_PROJECT_ID: 'wellnear',
  FCM_CLIENT_EMAIL: 'push@example.com',
};

it.each([
  { environment: { PORT: '3000' }, platforms: [] },
  { environment: APNS_VARIABLES, platforms: ['ios'] },
  { environment: FCM_VARIABLES, platforms: ['android'] },
])('creates senders for the configured platforms $platforms', ({ environment, platforms }) => {
  const senders = createPushSenders(pushConfigSchema.parse(environment));

  expect(Object.keys(senders)).toEqual(platforms);
});

it.each([
  { environment: { ...APNS_VARIABLES, APNS_TEAM_ID: undefined }, name: 'APNS_TEAM_ID' },
  { environment: { ...FCM_VARIABLES, FCM_PRIVATE_KEY: 'key.pem' }, name: 'FCM_PRIVATE_KEY' },
])('reports a missing or invalid $name', ({ environment, name }) => {
  const { error } = pushConfigSchema.safeParse(environment);

  expect(z.prettifyError(error)).toContain(name);
});
