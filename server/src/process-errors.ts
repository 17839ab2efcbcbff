import type { Logger } from 'pino';
import { isDatabaseUnavailable } from './db/errors.js';

export function handleProcessErrors(logger: Logger): void {
  // Node's default handler prints the error's message, which can quote query parameters.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });

  // graphile-worker does not await the query that records a job's result. When that query fails,
  // the job stays locked until `unlockStaleJobs` runs.
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
    logger.error({ error }, 'Database connection failed');
  });
}
