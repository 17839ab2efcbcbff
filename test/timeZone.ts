import { runInThisContext } from 'node:vm';

/** Jest's sandbox has a copy of `process.env`, and only the original affects `Date`. */
export function setTimeZone(timeZone) {
  runInThisContext('process').env.TZ = timeZone;
}

afterEach(() => setTimeZone('America/New_York'));
