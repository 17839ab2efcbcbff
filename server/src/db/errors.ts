import pg from 'pg';

// SQLSTATE: connection exception, insufficient resources, and shutdown or startup.
const SQLSTATE_PATTERN = /^(08|53|57P)/;
const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// The connection errors that `pg` creates itself have no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether `error` or one of its causes means that PostgreSQL is unreachable or overloaded. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.has(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}

/** Drizzle wraps the error that PostgreSQL returned. */
export function findPostgresError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) {
    return error;
  }
  return error instanceof Error ? findPostgresError(error.cause) : undefined;
}
