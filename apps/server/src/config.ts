import { z } from 'zod';

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must look like ${example}` });

const environment = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  PUBLIC_URL: url(/^https?$/, 'https://trace.example.org')
    .transform((address) => new URL(address).origin)
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host:465').optional(),
  MAIL_FROM: z.string().default('Commodity Trace <no-reply@localhost>'),
  MAPTILER_KEY: z.string().optional(),
  MAP_STYLE_URL: url(/^https?$/, 'https://tiles.example.org/style.json').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export type Config = z.output<typeof environment>;

export function readConfig(variables: NodeJS.ProcessEnv): Config {
  const result = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
}
