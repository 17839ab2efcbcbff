import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { findDisallowedLogLines } from './log-allowlist.js';
import { startTestServer } from './test-server.js';

/**
 * Starts one server for the calling test file. Each test begins with empty tables and the clock
 * frozen at Monday 2027-02-01 12:00 UTC, which is 07:00 in Boston.
 */
export async function setUpServer() {
  const server = await startTestServer();

  beforeEach(async ({ onTestFailed }) => {
    await server.resetState();
    server.clock.setTime('2027-02-01T12:00:00Z');
    onTestFailed(() =>
      console.error(server.logLines.filter((line) => line.includes('"error"')).join('')),
    );
  });
  afterEach(() => expect(findDisallowedLogLines(server.logLines)).toEqual([]));
  afterAll(() => server.close());

  return server;
}
