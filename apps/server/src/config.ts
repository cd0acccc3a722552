import { z } from 'zod';

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must look like ${example}` });
const web = (example: string): z.ZodURL => url(/^https?$/, example);

/** See docs/operations.md. */
const environment = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  PUBLIC_URL: web('https://trace.example.org')
    .transform((address) => new URL(address).origin)
    .optional(),
  TRUST_PROXY: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number('must be a number').min(1, 'must be at least 1').default(12_000),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('warn'),

  WEBHOOK_PRIVATE_RANGES: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .pipe(z.array(z.union([z.cidrv4(), z.cidrv6()], 'must look like 10.1.0.0/16,fd00::/8')))
    .default([]),

  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host:465').optional(),
  MAIL_FROM: z.string().default('Commodity Trace <no-reply@localhost>'),

  STYTCH_PROJECT_ID: z.string().startsWith('project-', 'must start with project-').optional(),
  STYTCH_SECRET: z.string().optional(),
  STYTCH_PUBLIC_TOKEN: z.string().optional(),
  STYTCH_URL: web('https://test.stytch.com').optional(),

  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().optional(),
  S3_ENDPOINT: web('https://s3.example.org').optional(),

  POSTHOG_KEY: z.string().optional(),
  POSTHOG_HOST: web('https://eu.i.posthog.com').default('https://us.i.posthog.com'),

  FOUNDING_BY_LINK: z.enum(['true', 'false'], 'must be true or false').optional(),
  SECRETS_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
  EUDR_TRAINING_URL: web('https://example.org/tracesnt/').default(
    'https://acceptance.eudr.webcloud.ec.europa.eu/tracesnt/',
  ),
  EUDR_PRODUCTION_URL: web('https://example.org/tracesnt/').default(
    'https://eudr.webcloud.ec.europa.eu/tracesnt/',
  ),

  MAPTILER_KEY: z.string().optional(),
  MAP_STYLE_URL: url(/^https?$/, 'https://tiles.example.org/style.json').optional(),
  MAP_DOWNLOADS: z.enum(['true', 'false'], 'must be true or false').optional(),
});

export type Config = z.output<typeof environment>;

/** A service that is half set up would otherwise fall back to the built-in one without a word. */
const NEEDS: Partial<Record<keyof Config, (keyof Config)[]>> = {
  STYTCH_PROJECT_ID: ['STYTCH_SECRET', 'STYTCH_PUBLIC_TOKEN', 'PUBLIC_URL'],
  STYTCH_SECRET: ['STYTCH_PROJECT_ID'],
  S3_BUCKET: ['S3_REGION'],
  S3_ENDPOINT: ['S3_BUCKET'],
};

export function readConfig(variables: NodeJS.ProcessEnv): Config {
  const { data: config, error } = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!config)
    throw new Error(error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
  for (const [name, needed] of Object.entries(NEEDS)) {
    const missing = needed.filter((other) => !config[other]);
    if (config[name as keyof Config] && missing.length > 0)
      throw new Error(`${name} is set, so ${missing.join(' and ')} must be too.`);
  }
  return config;
}
