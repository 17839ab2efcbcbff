import type { Dependencies } from '../../src/dependencies.js';
import { createTaskList } from '../../src/jobs/task-list.js';

async function dequeueDueJob({ db, clock }: Dependencies) {
  const { rows } = await db.$client.query(
    `delete from graphile_worker._private_jobs as job
     using (
       select id, task_identifier from graphile_worker.jobs
       where run_at <= $1 order by run_at, id limit 1
     ) as due_job
     where job.id = due_job.id
     returning task_identifier, payload`,
    [clock.getCurrentTime()],
  );
  return rows[0];
}

/** Replaces graphile-worker's loop, which cannot use an injected clock. A failed job rejects. */
export async function runDueJobs(dependencies: Dependencies) {
  const taskList = createTaskList(dependencies);
  for (let job = await dequeueDueJob(dependencies); job; job = await dequeueDueJob(dependencies)) {
    await taskList[job.task_identifier](job.payload);
  }
}
