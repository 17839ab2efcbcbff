import { once } from 'node:events';
import { createApp } from './app.js';
import { configSchema, readEnvironment } from './config.js';
import { createDatabase } from './db/client.js';
import { systemClock, type Dependencies } from './dependencies.js';
import { startJobRunner } from './jobs/runner.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { createPushSenders, pushConfigSchema } from './push/config.js';

const config = readEnvironment(configSchema);
const logger = createLogger('info');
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
const server = createApp(dependencies).listen(config.PORT, config.HOST);
await once(server, 'listening');
logger.info({ address: server.address() }, 'Server listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('Finishing active requests and jobs');
await Promise.all([once(server.close(), 'close'), jobRunner.stop()]);
for (const sender of Object.values(dependencies.pushSenders)) {
  await sender.close?.();
}
await dependencies.db.$client.end();
