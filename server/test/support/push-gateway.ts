import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' };

export const APNS_PRIVATE_KEY = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export(PEM_FORMAT);
export const FCM_PRIVATE_KEY = generateKeyPairSync('rsa', {
  modulusLength: 2048,
}).privateKey.export(PEM_FORMAT);

export const PUSH_MESSAGE = {
  id: 'notification-1',
  title: 'Visit reminder',
  body: 'You have a visit coming up.',
  channelId: 'appointments',
  data: { type: 'appointment_reminder' },
  ttlSeconds: 3600,
};

/** Listens until the current test ends, and returns the port. */
export async function listenOnLoopback(gateway) {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close());
  return gateway.address().port;
}

export function decodeJwt(jwt) {
  const [header, claims] = jwt
    .split('.', 2)
    .map((part) => JSON.parse(Buffer.from(part, 'base64url')));
  return { header, claims };
}
