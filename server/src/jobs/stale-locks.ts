import { subSeconds } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Context } from '../dependencies.js';
import { payloadSchemas } from './queue.js';

const LOCK_TIMEOUT_SECONDS = 30;

/**
 * Requeues the jobs of a process that was killed or lost its connection, which graphile-worker
 * would leave locked for 4 hours. Jobs are idempotent, so unlocking a slow one is harmless. Daily
 * jobs can run for minutes, and their locks do not count as stale.
 */
export async function unlockStaleJobs({ db, now }: Context): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < ${subSeconds(now, LOCK_TIMEOUT_SECONDS)}
      and task_identifier in ${Object.keys(payloadSchemas)}
    having count(*) > 0`);
}
