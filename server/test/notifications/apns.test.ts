import { constants, createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsSender } from '../../src/push/apns.js';
import {
  APNS_PRIVATE_KEY,
  decodeJwt,
  listenOnLoopback,
  PUSH_MESSAGE,
} from '../support/push-gateway.js';

const IP_ADDRESS_NAME_TYPE = 7;

const certificate = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
  algorithm: 'sha256',
  extensions: [
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
  ],
});

async function startGateway(sendResponse = (response) => response.end()) {
  const requests = [];
  const gateway = createSecureServer({ key: certificate.private, cert: certificate.cert });
  gateway.on('request', async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    sendResponse(response);
  });
  const sender = createApnsSender('com.example.wellnear', {
    token: { key: APNS_PRIVATE_KEY, keyId: 'KEY123', teamId: 'TEAM123' },
    address: '127.0.0.1',
    port: await listenOnLoopback(gateway),
    ca: [certificate.cert],
  });
  onTestFinished(() => sender.close());
  return { sender, requests };
}

it('posts an alert with its data under the body key', async () => {
  const { sender, requests } = await startGateway();

  const result = await sender.sendPush('a1b2', PUSH_MESSAGE);

  expect(result).toEqual({ status: 'sent' });
  expect(requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/a1b2',
    'apns-topic': 'com.example.wellnear',
    'apns-push-type': 'alert',
    'apns-collapse-id': 'notification-1',
  });
  expect(requests[0].body).toEqual({
    aps: {
      alert: { title: 'Visit reminder', body: 'You have a visit coming up.' },
      sound: 'default',
      'thread-id': 'appointments',
    },
    body: { type: 'appointment_reminder' },
  });
});

it('authenticates with a provider token', async () => {
  const { sender, requests } = await startGateway();

  await sender.sendPush('a1b2', PUSH_MESSAGE);

  expect(decodeJwt(requests[0].headers.authorization.replace('bearer ', ''))).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY123' },
    claims: { iss: 'TEAM123' },
  });
});

it.each([
  [410, 'Unregistered', { status: 'unregistered' }],
  [400, 'BadDeviceToken', { status: 'unregistered' }],
  [403, 'InvalidProviderToken', { status: 'failed', isTransient: false }],
  [429, 'TooManyRequests', { status: 'failed', isTransient: true }],
  [503, 'ServiceUnavailable', { status: 'failed', isTransient: true }],
])('converts %i %s to %o', async (httpStatus, reason, expected) => {
  const { sender } = await startGateway((response) =>
    response.writeHead(httpStatus).end(JSON.stringify({ reason })),
  );

  expect(await sender.sendPush('a1b2', PUSH_MESSAGE)).toMatchObject(expected);
});

it('rejects when the gateway resets the stream', async () => {
  const { sender } = await startGateway((response) =>
    response.stream.close(constants.NGHTTP2_INTERNAL_ERROR),
  );

  await expect(sender.sendPush('a1b2', PUSH_MESSAGE)).rejects.toThrow('The APNs request failed');
});
