import { z } from 'zod';
import { explainIssues } from './http/validation';

export type Environment = Record<string, string | undefined>;

function wholeNumber(least: number, most: number = 1_000_000_000): z.ZodType<number> {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int().min(least).max(most);
}

const webAddress = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be a full http:// or https:// address' })
  .refine((url) => !new URL(url).username, 'must not hold a user name or password');

// Several names would make the engine add a suffix to every key of its reply.
const modelName = z.string().regex(/^\w+$/, 'must be the name of one model');

const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const origin = webAddress.transform((url) => new URL(url).origin);

function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/))
    .pipe(z.array(item));
}

const schema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .transform((url) => url.replace(/^(sqlite|file):(\/\/)?/i, ''))
    .refine(
      (url) => isPostgres(url) || (url !== '' && !/^[a-z][a-z\d+.-]+:/i.test(url)),
      'must be the path of a SQLite file or a postgres:// address',
    )
    .default('data/skykept.sqlite'),
  GAZETTEER_FILE: z.string().default('.cache/gazetteer.sqlite'),

  WEATHER_FORECAST_URL: webAddress.optional(),
  WEATHER_ARCHIVE_URL: webAddress.optional(),
  WEATHER_FORECAST_MODEL: modelName.default('icon_global'),
  WEATHER_ARCHIVE_MODEL: modelName.default('era5'),
  WEATHER_HISTORY_DAYS: wholeNumber(0).default(730),
  /** Under the phone's ten seconds, so that the phone hears why. */
  WEATHER_TIMEOUT_MS: wholeNumber(1).default(8_000),

  RATE_LIMIT_PER_MINUTE: wholeNumber(1).default(10_000),
  TOKENS_PER_HOUR: wholeNumber(1).default(600),
  LINK_CODES_PER_HOUR: wholeNumber(1).default(60),
  LINK_GUESSES: wholeNumber(1).default(10),
  MAX_LOG_ROWS: wholeNumber(1).default(50_000),
  MAX_LOG_MEGABYTES: wholeNumber(1).default(100),

  TRUST_PROXY: z
    .union(
      [wholeNumber(0), listOf(proxyAddress)],
      'must be the number of proxies, or their addresses',
    )
    .optional(),
  CORS_ORIGINS: listOf(origin).default([]),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent'))
    .default('info'),
});

export type ServerSettings = z.infer<typeof schema>;

export function isPostgres(databaseUrl: string): boolean {
  return /^postgres(ql)?:\/\//i.test(databaseUrl);
}

/** A blank variable counts as unset. Throws a message that names each bad one. */
export function readSettings(environment: Environment): ServerSettings {
  const given = Object.keys(schema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(explainIssues(error));
  return data;
}
