import { appVersionSchema } from '@guide/core/api';
import { OperatorError } from '@guide/core/errors';
import { z } from 'zod';

const CARD_ENCRYPTION_KEY_BYTES = 32;

type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
});

const settingsSchema = databaseEnvironmentSchema
  .extend({
    // Jobs can hold five connections while the push service hangs.
    DATABASE_POOL_SIZE: z.coerce.number().int().min(6).default(10),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
    TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
    CARD_ENCRYPTION_KEY: z
      .base64()
      .transform((text) => Buffer.from(text, 'base64'))
      .refine(
        (key) => key.length === CARD_ENCRYPTION_KEY_BYTES,
        `must be ${CARD_ENCRYPTION_KEY_BYTES} bytes in base64`,
      ),
    PUBLIC_URL: httpUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    MAP_STYLE_URL: httpUrlSchema.optional(),
    OPERATOR_CONTACT: z.string().optional(),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            'must list IP addresses or CIDR ranges',
          ),
        ),
      )
      .optional(),
    MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
    MIN_APP_VERSION: appVersionSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    tokenSecret: variables.TOKEN_SECRET,
    cardEncryptionKey: variables.CARD_ENCRYPTION_KEY,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    host: variables.HOST,
    port: variables.PORT,
    mapStyleUrl: variables.MAP_STYLE_URL,
    operatorContact: variables.OPERATOR_CONTACT,
    expoAccessToken: variables.EXPO_ACCESS_TOKEN,
    trustedProxies: variables.TRUSTED_PROXIES,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
    minAppVersion: variables.MIN_APP_VERSION,
    logLevel: variables.LOG_LEVEL,
  }));
export type Settings = z.output<typeof settingsSchema>;

function parseEnvironment<TResult>(schema: z.ZodType<TResult>, environment: Environment): TResult {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  // The values are omitted because several of them are secrets.
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables ? message : 'is not set'}`;
  });
  throw new OperatorError(['Invalid settings:', ...lines].join('\n'));
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

/** For commands that need no setting other than `DATABASE_URL`. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
