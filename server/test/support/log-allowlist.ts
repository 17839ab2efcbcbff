import { z } from 'zod';

const errorSchema = z.strictObject({
  type: z.string().regex(/^[$\w]+$/),
  /** A SQLSTATE, or a constant such as ECONNREFUSED. */
  code: z
    .string()
    .regex(/^([0-9A-Z]{5}|[A-Za-z_]+)$/)
    .optional(),
  frames: z.array(z.string().regex(/(:\d+:\d+|<anonymous>|index \d+)\)?$/)).optional(),
  get cause() {
    return errorSchema.optional();
  },
});

const FIELDS_BY_MESSAGE = {
  'Server listening': {
    address: z.strictObject({ address: z.string(), family: z.string(), port: z.int() }),
  },
  'Request completed': {
    method: z.string().regex(/^[A-Z]+$/),
    path: z
      .string()
      .regex(/^[a-z_:/-]+$/)
      .optional(),
    status: z.int(),
    durationMs: z.int(),
  },
  'Request failed': { error: errorSchema },
  'Database connection failed': { error: errorSchema },
  'Job failed': { error: errorSchema, jobName: z.string().regex(/^[a-z_]+$/) },
  'Job queue operation failed': { error: errorSchema },
  'Job runner stopped unexpectedly': {},
  'Push gateway refused the message': {
    platform: z.enum(['ios', 'android']),
    reason: z.string().regex(/^([A-Za-z_]+|HTTP \d{3})$/),
  },
  'Finishing active requests and jobs': {},
  'Shutdown timed out': {},
  'Uncaught exception': { error: errorSchema },
};

const PINO_FIELDS = { level: z.int(), time: z.int(), pid: z.int(), hostname: z.string() };

const entrySchema = z.union(
  Object.entries(FIELDS_BY_MESSAGE).map(([message, fields]) =>
    z.strictObject({ ...PINO_FIELDS, ...fields, msg: z.literal(message) }),
  ),
);

function isAllowedLine(line: string) {
  try {
    return entrySchema.safeParse(JSON.parse(line)).success;
  } catch {
    return false;
  }
}

/** Returns the lines with a message, field or value format that could carry personal data. */
export function findDisallowedLogLines(logLines: string[]) {
  return logLines.filter((line) => !isAllowedLine(line));
}
