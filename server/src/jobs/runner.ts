import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { dailyJobs } from './daily-jobs.js';
import { createTaskList } from './task-list.js';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const { db, logger } = dependencies;

  return run({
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
    // 03:00 UTC. `fill` runs a job at startup when the server was down at that time.
    crontab: Object.keys(dailyJobs)
      .map((jobName) => `0 3 * * * ${jobName} ?fill=1d`)
      .join('\n'),
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger[LOG_LEVELS[level]](message);
    }),
  });
}
