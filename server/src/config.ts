import { z } from 'zod';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export const configSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('Expected a port number').int().min(0).max(65_535).default(3000),
  /** Number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

/** Parses `process.env`, or lists the invalid variables and exits. */
export function readEnvironment<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    console.error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
