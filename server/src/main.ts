import { createApp } from './app.js';
import { configSchema, readEnvironment } from './config.js';
import { createDatabase } from './db/client.js';
import { systemClock, type Dependencies } from './dependencies.js';
import { startHttpServer } from './http/server.js';
import { startJobRunner } from './jobs/runner.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { handleProcessErrors } from './process-errors.js';
import { createPushSenders, pushConfigSchema } from './push/config.js';

// Below the 30 s after which process managers commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

const config = readEnvironment(configSchema);
const logger = createLogger('info');
handleProcessErrors(logger);

const dependencies: Dependencies = {
  db: createDatabase(config.DATABASE_URL, logger),
  clock: systemClock,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  pushSenders: createPushSenders(readEnvironment(pushConfigSchema)),
  logger,
  publicUrl: config.PUBLIC_URL,
  trustedProxyCount: config.TRUST_PROXY,
};

const jobRunner = await startJobRunner(dependencies);
const server = await startHttpServer(createApp(dependencies), config.PORT, config.HOST);
// The listeners stay registered: npm forwards a signal that the process group has also received.
const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});
logger.info({ address: server.address }, 'Server listening');

const signal = await Promise.race([shutdownSignal, jobRunner.promise]);
setTimeout(() => {
  logger.fatal('Shutdown timed out');
  process.exit(1);
}, SHUTDOWN_TIMEOUT_MS).unref();

if (signal === undefined) {
  // The process would pass its health check while sending no reminder or push.
  logger.fatal('Job runner stopped unexpectedly');
  process.exitCode = 1;
  await server.stop();
} else {
  logger.info('Finishing active requests and jobs');
  await Promise.all([server.stop(), jobRunner.stop()]);
}
for (const sender of Object.values(dependencies.pushSenders)) {
  await sender.close?.();
}
