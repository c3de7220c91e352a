import { existsSync } from 'node:fs';
import * as z from 'zod';
import { OperatorError } from './errors';

const commaList = z.string().transform(text =>
  text
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean),
);
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' });
const positiveInt = z.coerce.number('must be a number').int().positive();

const feedAddress = z
  .string()
  .regex(/^(tcp|udp):\/\/[^/]+:\d{1,5}\/?$/, 'must list tcp://host:port or udp://host:port');

const storageSchema = z.object({
  DATABASE_URL: z
    .string('is required, for example postgres://roadstead:secret@localhost/roadstead')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  MEDIA_DIR: z.string().default('media'),
  CACHE_DIR: z.string().default('.cache'),
  HISTORY_DAYS: positiveInt.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const mailSchema = z.object({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtp://127.0.0.1:2525' })
    .default('smtp://127.0.0.1:25'),
  MAIL_FROM: z.string().default('Roadstead <roadstead@localhost>'),
});

const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

const serverSchema = z
  .object({
    ...storageSchema.shape,
    ...mailSchema.shape,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(8080),
    PUBLIC_URL: z
      .string('is required: the address that users open, such as https://fleet.example.com')
      .pipe(webAddress)
      .transform(url => new URL(url).origin),
    AIS_FEEDS: commaList.pipe(z.array(feedAddress)).default([]),
    AIS_SOURCE: z.string().optional(),
    FEED_SILENCE_SECONDS: positiveInt.default(120),
    SIGN_UP: z.string().toLowerCase().pipe(commaList).optional(),
    OPERATOR_TOKEN: z.string().optional(),
    SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
    TRUST_PROXY: commaList.default([]),
    RATE_LIMIT_PER_MINUTE: positiveInt.default(12_000),
    DAILY_SOURCES: commaList.default([]),
    MAP_STYLE_URL: webAddress.optional(),
    MAP_DARK_STYLE_URL: webAddress.optional(),
    SATELLITE_TILES_URL: z
      .string()
      .regex(/^https?:\/\/.*\{z\}/, 'must hold {z}, {x} and {y}')
      .optional(),
    MAP_ATTRIBUTION: z.string().optional(),
  })
  .transform(({ SIGN_UP, ...settings }, context) => {
    const local = isLoopback(settings.HOST) && isLoopback(new URL(settings.PUBLIC_URL).hostname);
    if (!SIGN_UP && !local) {
      context.addIssue({
        code: 'custom',
        path: ['SIGN_UP'],
        message: 'is required on a reachable server: "anyone", or a list of addresses and domains',
      });
    }
    return { ...settings, SIGN_UP: SIGN_UP ?? ['anyone'] };
  });

export type StorageSettings = z.output<typeof storageSchema>;
export type MailSettings = z.output<typeof mailSchema>;
export type Settings = z.output<typeof serverSchema>;
export type Environment = Record<string, string | undefined>;

const reader =
  <Result>(schema: z.ZodType<Result>) =>
  (environment: Environment): Result => {
    const given = Object.entries(environment).filter(([, value]) => value?.trim());
    const result = schema.safeParse(Object.fromEntries(given));
    if (result.success) return result.data;
    const problems = result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`);
    throw new OperatorError(`Check the settings:\n  ${problems.join('\n  ')}`);
  };

export const readSettings = reader(serverSchema);
export const readStorageSettings = reader(storageSchema);
export const readMailSettings = reader(mailSchema);

export const cacheDirOf = (environment: Environment): string =>
  reader(storageSchema.pick({ CACHE_DIR: true }))(environment).CACHE_DIR;

/** The process's environment, over what `.env` holds. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}
