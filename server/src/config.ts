import { accessSync, constants, existsSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { REPOSITORY_DIRECTORY } from './paths';

function createUrlSchema(scheme: string): z.ZodURL {
  const error = `must be a URL that starts with ${scheme}://host or ${scheme}s://host`;
  return z.url({ protocol: new RegExp(`^${scheme}s?$`), hostname: /./, error });
}

/** A URL for a Unix socket has credentials and no host, which pg accepts and `URL` does not. */
function isDatabaseUrl(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

/** True if `directory` is writable, or can be created. */
function isWritableDirectory(directory: string): boolean {
  if (!existsSync(directory)) return isWritableDirectory(path.dirname(directory));
  try {
    // The separator makes the call fail for a file.
    accessSync(directory + path.sep, constants.W_OK);
    return true;
  } catch {
    return false;
  }
}

const publicUrlSchema = createUrlSchema('http')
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
  DATABASE_URL: z.string().refine(isDatabaseUrl, 'must be a postgres:// URL whose password is percent-encoded'),
  DATA_DIRECTORY: z
    .string()
    .default('.data/production')
    .transform((directory) => path.resolve(REPOSITORY_DIRECTORY, directory))
    .refine(isWritableDirectory, 'must be a writable directory'),
});

export const serverConfigSchema = storageConfigSchema.extend({
  SMTP_URL: createUrlSchema('smtp'),
  MAIL_FROM: z.string().regex(/[^\s<@]@[^\s>@]/, 'must contain an e-mail address'),
  PUBLIC_URL: publicUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REDIS_URL: createUrlSchema('redis').optional(),
  WEATHER_URL: createUrlSchema('http').optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  API_REQUESTS_PER_MINUTE: z.coerce.number().int().min(600).default(3000),
  DATABASE_TIMEOUT_MS: z.coerce.number().int().min(100).max(3_600_000).default(30_000),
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
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in settings ? `${name} is invalid: ${issue.message}` : `${name} is required`;
  });
  throw new ConfigurationError([...new Set(messages)].join('\n'));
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
