import { mapValues } from 'es-toolkit';
import { createContext, type Context, type Dependencies } from '../dependencies.js';
import { notifyBooking, sendReminder } from '../modules/appointments/jobs.js';
import { deliverPush } from '../modules/notifications/push-delivery.js';
import { dailyJobs } from './daily-jobs.js';
import { payloadSchemas, type JobName } from './queue.js';
import { unlockStaleJobs } from './stale-locks.js';

type JobHandler = (context: Context, payload: unknown) => Promise<void>;

const queuedJobs: Record<JobName, JobHandler> = {
  notify_booking: (context, payload) =>
    notifyBooking(context, payloadSchemas.notify_booking.parse(payload)),
  send_reminder: (context, payload) =>
    sendReminder(context, payloadSchemas.send_reminder.parse(payload)),
  deliver_push: (context, payload) =>
    deliverPush(context, payloadSchemas.deliver_push.parse(payload)),
};

export function createTaskList(dependencies: Dependencies) {
  const handlers: Record<string, JobHandler> = {
    ...dailyJobs,
    ...queuedJobs,
    unlock_stale_jobs: unlockStaleJobs,
  };
  return mapValues(handlers, (runJob, jobName) => async (payload: unknown) => {
    try {
      await runJob(createContext(dependencies), payload);
    } catch (error) {
      dependencies.logger.error({ error, jobName }, 'Job failed');
      // graphile-worker logs and stores the message, and the original can quote personal data.
      throw new Error(`Job ${jobName} failed`);
    }
  });
}
