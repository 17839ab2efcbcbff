import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { dailyJobs } from './daily-jobs.js';
import { createTaskList } from './task-list.js';

const CRONTAB = [
  '* * * * * unlock_stale_jobs',
  // 03:00 UTC. `fill` runs a job at startup when the server was down at that time.
  ...Object.keys(dailyJobs).map((jobName) => `0 3 * * * ${jobName} ?fill=1d`),
].join('\n');

export async function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const { db, logger } = dependencies;

  const runner = await run({
    pgPool: db.$client,
    taskList: createTaskList(dependencies),
    preset: {
      worker: {
        // A long daily job must not delay reminders.
        concurrentJobs: 4,
        // Handlers compare times with this process's clock, so it must also decide when a job is due.
        useNodeTime: true,
      },
    },
    crontab: CRONTAB,
    noHandleSignals: true,
    // The library's messages quote error messages, and the task list logs failed jobs itself.
    logger: new WorkerLogger(() => (_level, _message, metadata) => {
      if (metadata?.error && !metadata.job) {
        logger.error({ error: metadata.error }, 'Job queue operation failed');
      }
    }),
  });
  await waitForFirstPoll(runner);
  return runner;
}

/** graphile-worker caches a failure of its first poll, and would never run a job after it. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) =>
      reject(new Error('The first poll of the job queue failed', { cause: error })),
    );
  });
}
