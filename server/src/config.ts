import { TIERS } from '@alcove/shared/contract/tiers';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));

const configSchema = z.object({
  DATABASE_URL: z.string(),
  PUBLIC_URL: httpUrlSchema,
  /** The root of the keys that sign media addresses and encrypt calendar credentials. */
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  DEFAULT_TIER: z.enum(TIERS).default('none'),

  MEDIA_DIRECTORY: z.string().default('.data/media'),
  /** When set, media is stored at this S3-compatible endpoint instead of in `MEDIA_DIRECTORY`. */
  S3_URL: httpUrlSchema.optional(),
  S3_BUCKET: z.string().default('alcove'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),

  WEATHER_URL: httpUrlSchema.optional(),

  MODEL_URL: httpUrlSchema.optional(),
  MODEL_NAME: z.string().default('default'),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(15_000),

  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  MICROSOFT_CLIENT_ID: z.string().optional(),
  MICROSOFT_CLIENT_SECRET: z.string().optional(),
  /** Calendar hosts, as `name` or `name:port`, that may be on a private network or use plain HTTP. */
  CALENDAR_ALLOWED_HOSTS: z
    .string()
    .transform((hosts) => hosts.toLowerCase().split(/[\s,]+/))
    .default([]),
});

export type Config = z.infer<typeof configSchema>;

/** Settings that are required once another is set. */
const DEPENDENT_SETTINGS = [
  { name: 'S3_ACCESS_KEY_ID', requiredBy: 'S3_URL' },
  { name: 'S3_SECRET_ACCESS_KEY', requiredBy: 'S3_URL' },
  { name: 'GOOGLE_CLIENT_SECRET', requiredBy: 'GOOGLE_CLIENT_ID' },
  { name: 'MICROSOFT_CLIENT_SECRET', requiredBy: 'MICROSOFT_CLIENT_ID' },
] as const;

function checkDependentSettings(config: Config, context: z.RefinementCtx): void {
  for (const { name, requiredBy } of DEPENDENT_SETTINGS) {
    if (config[requiredBy] && !config[name]) {
      context.addIssue({ code: 'custom', path: [name], message: `is required with ${requiredBy}` });
    }
  }
}

/** Throws an error that names each missing or invalid setting. An empty value counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = configSchema
    .superRefine(checkDependentSettings)
    .safeParse(Object.fromEntries(settings), {
      error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
    });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(['Invalid settings', ...problems].join('\n  '));
}
