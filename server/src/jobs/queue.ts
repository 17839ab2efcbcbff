import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../db/client.js';
import { defineStatement } from '../db/statements.js';

/** Payloads hold no user id or personal data, since a job can outlive the account. */
export const payloadSchemas = {
  notify_booking: z.object({ appointment_id: z.guid() }),
  send_reminder: z.object({ appointment_id: z.guid() }),
  deliver_push: z.object({ notification_id: z.guid(), push_token_id: z.guid() }),
};

export type JobName = keyof typeof payloadSchemas;
export type JobPayload<Name extends JobName> = z.output<(typeof payloadSchemas)[Name]>;
export type Job = {
  [Name in JobName]: { identifier: Name; payload: JobPayload<Name>; run_at: Date };
}[JobName];

const addJobsStatement = defineStatement((db) => {
  const specs = sql`json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder('jobs')})`;
  return db
    .select({})
    .from(sql`graphile_worker.add_jobs(array(select ${specs}))`)
    .prepare('add_jobs');
});

/** Adds `jobs` in one statement. They exist only if `tx` commits. */
export async function enqueueJobs(tx: Transaction, jobs: Job[]): Promise<void> {
  if (jobs.length === 0) {
    return;
  }
  await addJobsStatement.execute(tx, { jobs: JSON.stringify(jobs) });
}
