import type { Logger } from 'pino';
import type { Database } from './db/client.js';
import type { Mailer } from './mailer.js';
import type { PushSenders } from './push/sender.js';

export interface Clock {
  getCurrentTime(): Date;
}

/** Everything with side effects that an entry point passes to the routes and jobs. */
export interface Dependencies {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  pushSenders: PushSenders;
  logger: Logger;
  /** Base URL of this server as phones reach it, without a trailing slash. */
  publicUrl: string;
  trustedProxyCount: number;
}

/** The dependencies of one request or job. The clock is read once, so all rules agree on `now`. */
export interface Context extends Dependencies {
  now: Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

export function createContext(dependencies: Dependencies): Context {
  return { ...dependencies, now: dependencies.clock.getCurrentTime() };
}
