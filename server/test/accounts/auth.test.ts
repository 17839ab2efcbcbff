import { countBy, range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { loginCodes, sessions } from '../../src/modules/auth/tables.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();
const EMAIL = 'maria@example.com';

async function requestLogin(email = EMAIL) {
  await server.api.post('/auth/request').send({ email }).expect(204);
  const { subject, text } = server.mails.at(-1);
  const code = subject.match(/\d{6}/)[0];
  const linkUrl = new URL(text.match(/http\S+/)[0]);
  return {
    code,
    wrongCode: code === '000000' ? '000001' : '000000',
    linkPath: linkUrl.pathname + linkUrl.search,
    linkToken: linkUrl.searchParams.get('token'),
  };
}

function verifyCode(code, email = EMAIL) {
  return server.api.post('/auth/verify').send({ email, code });
}

function verifyLink(linkToken) {
  return server.api.post('/auth/verify').send({ link_token: linkToken });
}

describe('login code', () => {
  it('signs in a new address as a user without a role', async () => {
    const { code } = await requestLogin();

    const response = await verifyCode(code);

    expect(response.body.user).toMatchObject({ email: EMAIL, role: null });
  });

  it('returns a token that authenticates requests', async () => {
    const { code } = await requestLogin();
    const { token } = (await verifyCode(code)).body;

    const response = await server.api.get('/me').auth(token, { type: 'bearer' });

    expect(response.body.email).toBe(EMAIL);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const patient = await createPatient(server, { email: EMAIL });
    const { code } = await requestLogin(' Maria@Example.com ');

    const response = await verifyCode(code, 'MARIA@example.com');

    expect(response.body.user.id).toBe(patient.id);
  });

  it('rejects the code of another address', async () => {
    const { code } = await requestLogin('elena@example.com');

    const response = await verifyCode(code);

    expect(response.body.code).toBe('invalid_login_code');
  });

  it('works once when submitted concurrently', async () => {
    const { code } = await requestLogin();

    const responses = await Promise.all(range(4).map(() => verifyCode(code)));

    expect(countBy(responses, (response) => response.status)).toEqual({ 200: 1, 422: 3 });
  });

  it.each([
    { seconds: 599, status: 200 },
    { seconds: 600, status: 422 },
  ])('returns $status after $seconds s', async ({ seconds, status }) => {
    const { code } = await requestLogin();
    server.clock.advanceTime({ seconds });

    const response = await verifyCode(code);

    expect(response.status).toBe(status);
  });

  it.each([
    { wrongCount: 4, status: 200 },
    { wrongCount: 5, status: 422 },
  ])('returns $status after $wrongCount concurrent wrong codes', async ({ wrongCount, status }) => {
    const { code, wrongCode } = await requestLogin();
    await Promise.all(range(wrongCount).map(() => verifyCode(wrongCode)));

    const response = await verifyCode(code);

    expect(response.status).toBe(status);
  });

  it('is stored hashed', async () => {
    const { code } = await requestLogin();

    const [row] = await server.db.select().from(loginCodes);

    expect(Object.values(row)).not.toContain(code);
  });

  it('returns 503 when the SMTP server refuses the mail', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

    const response = await server.api.post('/auth/request').send({ email: EMAIL });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

describe('login link', () => {
  it('shows a page that links to the app', async () => {
    const { linkPath, linkToken } = await requestLogin();

    const response = await server.api.get(linkPath);

    expect(response.text).toContain(`href="wellnear://sign-in?token=${linkToken}"`);
  });

  it('shows a page that submits nothing by itself', async () => {
    const { linkPath } = await requestLogin();

    const response = await server.api.get(linkPath);

    expect(response.text).not.toMatch(/<script|<form|http-equiv/i);
  });

  it('creates no session when a mail scanner opens it', async () => {
    const { linkPath } = await requestLogin();

    await server.api.head(linkPath).expect(200);
    await server.api.get(linkPath).expect(200);

    expect(await server.db.$count(sessions)).toBe(0);
  });

  it('signs in after a mail scanner opened it', async () => {
    const { linkPath, linkToken } = await requestLogin();
    await server.api.get(linkPath);

    const response = await verifyLink(linkToken);

    expect(response.body.user.email).toBe(EMAIL);
  });

  it('is invalid after the code was used', async () => {
    const { code, linkToken } = await requestLogin();
    await verifyCode(code).expect(200);

    const response = await verifyLink(linkToken);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_login_link' } });
  });

  it('is invalid after a newer request', async () => {
    const { linkToken } = await requestLogin();
    await requestLogin();

    const response = await verifyLink(linkToken);

    expect(response.status).toBe(422);
  });
});

describe('rate limits', () => {
  const sendRequest = (email) => server.api.post('/auth/request').send({ email });

  it('allows 5 requests per address', async () => {
    const responses = await Promise.all(range(7).map(() => sendRequest(EMAIL)));

    expect(countBy(responses, (response) => response.status)).toEqual({ 204: 5, 429: 2 });
  });

  it('does not count a request whose mail was refused against the address', async () => {
    await Promise.all(range(4).map(() => sendRequest(EMAIL)));
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    await sendRequest(EMAIL).expect(503);

    const response = await sendRequest(EMAIL);

    expect(response.status).toBe(204);
  });

  it('allows 100 requests per IP address', async () => {
    const responses = await Promise.all(
      range(101).map((index) => sendRequest(`${index}@example.com`)),
    );

    expect(countBy(responses, (response) => response.status)).toEqual({ 204: 100, 429: 1 });
  });

  it('states when to retry', async () => {
    await Promise.all(range(5).map(() => sendRequest(EMAIL)));

    const response = await sendRequest(EMAIL);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
  });

  it('refuses a correct code after 20 wrong codes in a day', async () => {
    const first = await requestLogin();
    await Promise.all(range(20).map(() => verifyCode(first.wrongCode)));
    const second = await requestLogin();

    const response = await verifyCode(second.code);

    expect(response.status).toBe(429);
  });
});

describe('session', () => {
  it('ends on sign-out', async () => {
    const patient = await createPatient(server);
    await patient.api.delete('/auth/session').expect(204);

    const response = await patient.api.get('/me');

    expect(response.status).toBe(401);
  });

  it.each([
    { days: 89, status: 200 },
    { days: 91, status: 401 },
  ])('returns $status after $days days without use', async ({ days, status }) => {
    const patient = await createPatient(server);
    server.clock.advanceTime({ days });

    const response = await patient.api.get('/me');

    expect(response.status).toBe(status);
  });

  it('is extended by use', async () => {
    const patient = await createPatient(server);
    server.clock.advanceTime({ days: 60 });
    await patient.api.get('/me');
    server.clock.advanceTime({ days: 60 });

    const response = await patient.api.get('/me');

    expect(response.status).toBe(200);
  });
});
