import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { TestServer } from './test-server.js';

/** Makes the job that notifies the doctor of a booking due now, before the Undo deadline. */
export async function expediteBookingNotifications({ db }: TestServer) {
  await db.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at := now() - interval '1 second')
    from graphile_worker.jobs where task_identifier = 'notify_booking'`);
}

export function countJobs({ db }: TestServer, jobName: string) {
  return db.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${jobName}`);
}

export function waitForJobs(server: TestServer, jobName: string) {
  return vi.waitUntil(async () => (await countJobs(server, jobName)) === 0, { timeout: 30_000 });
}
