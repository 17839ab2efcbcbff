import { mapValues } from 'es-toolkit';
import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import { createContext, type Dependencies } from '../dependencies.js';
import { dailyJobs } from './daily-jobs.js';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const { db, logger } = dependencies;

  const taskList = mapValues(dailyJobs, (runJob, jobName) => async () => {
    try {
      await runJob(createContext(dependencies));
    } catch (error) {
      logger.error({ error, jobName }, 'Job failed');
      // graphile-worker logs and stores the message, and the original can quote personal data.
      throw new Error(`Job ${jobName} failed`);
    }
  });

  return run({
    pgPool: db.$client,
    taskList,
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
