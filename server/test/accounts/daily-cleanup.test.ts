import { expect, it } from 'vitest';
import { dailyJobs } from '../../src/jobs/daily-jobs.js';
import { loginCodes, sessions } from '../../src/modules/auth/tables.js';
import { rateLimits } from '../../src/modules/rate-limits/tables.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

function requestLogin() {
  return server.api.post('/auth/request').send({ email: 'maria@example.com' }).expect(204);
}

it.each([
  { days: 89, rowCount: 1 },
  { days: 91, rowCount: 0 },
])('keeps $rowCount sessions after $days days without use', async ({ days, rowCount }) => {
  await createPatient(server);
  server.clock.advanceTime({ days });

  await dailyJobs.delete_expired_sessions(server.createContext());

  expect(await server.db.$count(sessions)).toBe(rowCount);
});

it.each([
  { seconds: 599, rowCount: 1 },
  { seconds: 600, rowCount: 0 },
])('keeps $rowCount login codes after $seconds s', async ({ seconds, rowCount }) => {
  await requestLogin();
  server.clock.advanceTime({ seconds });

  await dailyJobs.delete_expired_login_codes(server.createContext());

  expect(await server.db.$count(loginCodes)).toBe(rowCount);
});

it.each([
  { minutes: 14, rowCount: 2 },
  { minutes: 16, rowCount: 0 },
])('keeps $rowCount rate limit counters after $minutes minutes', async ({ minutes, rowCount }) => {
  // The rate limiter follows the system time.
  server.clock.resetTime();
  await requestLogin();
  server.clock.advanceTime({ minutes });

  await dailyJobs.delete_expired_rate_limits(server.createContext());

  expect(await server.db.$count(rateLimits)).toBe(rowCount);
});
