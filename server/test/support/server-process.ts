import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './test-server.js';

/**
 * Runs the production entry point until the current test ends. It shares the database, inbox and
 * `logLines` of `server`, and follows the system time.
 */
export async function startServerProcess(server: TestServer, environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.smtpUrl,
      MAIL_FROM: 'hello@example.com',
      PUBLIC_URL: server.url,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => server.logLines.push(`${line}\n`));
  }

  function waitForLogLine(message: string) {
    const isMatch = (line) => line.includes(`"pid":${child.pid},`) && line.includes(message);
    return vi.waitUntil(() => server.logLines.find(isMatch), { timeout: 45_000 });
  }

  const { address } = JSON.parse(await waitForLogLine('Server listening'));
  const url = `http://127.0.0.1:${address.port}`;

  return {
    port: address.port,
    /** A client without a session. */
    api: supertest.agent(url),
    /** Returns `user` with an `api` that sends its requests to this process. */
    connectUser: (user) => ({
      ...user,
      api: supertest.agent(url).auth(user.token, { type: 'bearer' }),
    }),
    sendSignal: (signal) => child.kill(signal),
    waitForExit: () => exitCode,
    waitForLogLine,
  };
}
