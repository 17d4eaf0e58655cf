import path from 'node:path';

import * as z from 'zod';

import { REPOSITORY_DIRECTORY } from './paths';

const publicUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => new URL(url))
  .refine(
    (url) => url.protocol === 'https:' || url.hostname === 'localhost',
    'must be HTTPS unless its host is localhost',
  )
  .refine((url) => url.pathname === '/', 'must have no path')
  .transform((url) => url.origin);

const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
  .pipe(z.array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must list SHA-256 fingerprints as AB:CD:…')));

/** The settings that the operator commands share with the server. */
export const storageConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATA_DIRECTORY: z
    .string()
    .default('.data/production')
    .transform((directory) => path.resolve(REPOSITORY_DIRECTORY, directory)),
});

export const serverConfigSchema = storageConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: publicUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  WEATHER_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  API_REQUESTS_PER_MINUTE: z.coerce.number().int().min(600).default(3000),
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(100).default(30_000),
  TILE_CACHE_MB: z.coerce.number().int().min(1).default(1024),
  APPLICATION_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a reverse domain name')
    .default('app.waypact'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 upper-case letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** A start-up failure that the operator can fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

/** Parses `environment`, where an empty value counts as unset. Throws one error that names every invalid setting. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in settings ? `${name} is invalid: ${issue.message}` : `${name} is required`;
  });
  throw new ConfigurationError(messages.join('\n'));
}

/** Runs an entry point, and exits with status 1 on a `ConfigurationError`. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
