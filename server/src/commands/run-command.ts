import type { Database } from '../db/client.js';
import { findPostgresError, isDatabaseUnavailable } from '../db/errors.js';
import { ApiError } from '../http/errors.js';

const ADVICE_BY_SQLSTATE: Record<string, string> = {
  '28P01': 'PostgreSQL rejected the user or password in DATABASE_URL.',
  '3D000': 'The database in DATABASE_URL does not exist. Create it with createdb.',
  '42P01': 'The database has no tables yet. Run `npm run migrate`.',
};

function explainError(error: unknown): string | undefined {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (isDatabaseUnavailable(error)) {
    return 'PostgreSQL is unavailable at DATABASE_URL.';
  }
  return ADVICE_BY_SQLSTATE[findPostgresError(error)?.code ?? ''];
}

/** Runs `command`, prints an expected failure as one line, and closes `db`. */
export async function runCommand(db: Database, command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(explainError(error) ?? error);
    process.exitCode = 1;
  } finally {
    await db.$client.end();
  }
}
