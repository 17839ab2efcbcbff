import { createServer } from 'node:http';
import express from 'express';
import { expect, it } from 'vitest';
import { createFcmSender } from '../../src/push/fcm.js';
import {
  decodeJwt,
  FCM_PRIVATE_KEY,
  listenOnLoopback,
  PUSH_MESSAGE,
} from '../support/push-gateway.js';

const ACCOUNT = {
  projectId: 'wellnear',
  clientEmail: 'push@example.com',
  privateKey: FCM_PRIVATE_KEY,
};

/** Serves both the OAuth token endpoint and the send endpoint. */
async function startGateway(sendResponse = (response) => response.json({ name: 'message-1' })) {
  const requests = {};
  const app = express()
    .post('/token', express.urlencoded(), (request, response) => {
      requests.token = request;
      response.json({ access_token: 'access-1', token_type: 'Bearer', expires_in: 3600 });
    })
    .post('/v1/projects/wellnear/messages\\:send', express.json(), (request, response) => {
      requests.send = request;
      sendResponse(response);
    });
  const port = await listenOnLoopback(createServer(app));
  const fetchFromGateway = (url, options) =>
    fetch(`http://127.0.0.1:${port}${new URL(url).pathname}`, options);
  return { sender: createFcmSender(ACCOUNT, fetchFromGateway), requests };
}

it('posts a data message with the keys that expo-notifications displays', async () => {
  const { sender, requests } = await startGateway();

  const result = await sender.sendPush('device-1', PUSH_MESSAGE);

  expect(result).toEqual({ status: 'sent' });
  expect(requests.send.body.message).toEqual({
    token: 'device-1',
    android: { priority: 'HIGH', ttl: '3600s' },
    data: {
      title: 'Visit reminder',
      message: 'You have a visit coming up.',
      body: '{"type":"appointment_reminder"}',
      channelId: 'appointments',
      tag: 'notification-1',
    },
  });
});

it("authenticates with the service account's access token", async () => {
  const { sender, requests } = await startGateway();

  await sender.sendPush('device-1', PUSH_MESSAGE);

  expect(decodeJwt(requests.token.body.assertion).claims).toMatchObject({
    iss: 'push@example.com',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
  expect(requests.send.headers.authorization).toBe('Bearer access-1');
});

it.each([
  [404, 'UNREGISTERED', { status: 'unregistered' }],
  [403, 'SENDER_ID_MISMATCH', { status: 'unregistered' }],
  [400, 'INVALID_ARGUMENT', { status: 'failed', isTransient: false }],
  [429, 'QUOTA_EXCEEDED', { status: 'failed', isTransient: true }],
  [503, 'UNAVAILABLE', { status: 'failed', isTransient: true }],
])('converts %i %s to %o', async (code, errorCode, expected) => {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  const { sender } = await startGateway((response) =>
    response.status(code).json({ error: { code, details } }),
  );

  expect(await sender.sendPush('device-1', PUSH_MESSAGE)).toMatchObject(expected);
});

it('does not treat a 404 without an FCM error code as an unregistered token', async () => {
  const { sender } = await startGateway((response) => response.sendStatus(404));

  const result = await sender.sendPush('device-1', PUSH_MESSAGE);

  expect(result).toEqual({ status: 'failed', reason: 'HTTP 404', isTransient: false });
});

it('rejects when the gateway closes the connection', async () => {
  const { sender } = await startGateway((response) => response.destroy());

  await expect(sender.sendPush('device-1', PUSH_MESSAGE)).rejects.toThrow('fetch failed');
});
