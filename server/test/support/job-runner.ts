import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { startJobRunner } from '../../src/jobs/runner.js';
import type { TestServer } from './test-server.js';

/** Runs the production job runner, which follows the system time, until no job remains. */
export async function drainJobQueue(server: TestServer) {
  const runner = await startJobRunner(server);
  try {
    await vi.waitUntil(async () => (await server.db.$count(sql`graphile_worker.jobs`)) === 0, {
      timeout: 30_000,
    });
  } finally {
    await runner.stop();
  }
}
