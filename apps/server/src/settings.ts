import { appVersionSchema } from '@guide/core/api';
import { OperatorError } from '@guide/core/errors';
import { SECOND_MS } from '@guide/core/time';
import { z } from 'zod';

const CARD_ENCRYPTION_KEY_BYTES = 32;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/;
const LOOPBACK_RANGES = ['127.0.0.0/8', '::1'];

type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });
const portSchema = z.coerce.number().int().min(0).max(65_535);
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const cardKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine(
    (key) => key.length === CARD_ENCRYPTION_KEY_BYTES,
    `must be ${CARD_ENCRYPTION_KEY_BYTES} bytes in base64`,
  );

/** The server has no TLS, so an `https` URL implies a proxy. Only a local one reaches a loopback `HOST`. */
function inferProxyLocation({ PUBLIC_URL, HOST }: { PUBLIC_URL: string; HOST: string }) {
  if (!/^https:/i.test(PUBLIC_URL)) return undefined;
  return LOOPBACK_HOST_PATTERN.test(HOST) ? 'local' : 'remote';
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
});

const keyEnvironmentSchema = databaseEnvironmentSchema.extend({
  CARD_ENCRYPTION_KEY: cardKeySchema,
  CARD_DECRYPTION_KEYS: listSchema.pipe(z.array(cardKeySchema)).optional(),
});

function convertKeyVariables(variables: z.output<typeof keyEnvironmentSchema>) {
  return {
    databaseUrl: variables.DATABASE_URL,
    cardEncryptionKey: variables.CARD_ENCRYPTION_KEY,
    cardDecryptionKeys: variables.CARD_DECRYPTION_KEYS ?? [],
  };
}

const settingsSchema = keyEnvironmentSchema
  .extend({
    // Jobs can hold five connections while the push service hangs.
    DATABASE_POOL_SIZE: z.coerce.number().int().min(6).default(10),
    DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(15),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' }),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
    TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
    PUBLIC_URL: httpUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    MAP_STYLE_URL: httpUrlSchema.optional(),
    APP_STORE_URL: httpUrlSchema.optional(),
    PLAY_STORE_URL: httpUrlSchema.optional(),
    OPERATOR_CONTACT: z.string().optional(),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    TRUSTED_PROXIES: listSchema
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
  .refine((variables) => variables.TRUSTED_PROXIES ?? inferProxyLocation(variables) !== 'remote', {
    path: ['TRUSTED_PROXIES'],
    error: 'must list the proxy, because PUBLIC_URL is https and HOST is not a loopback address',
  })
  .transform((variables) => ({
    ...convertKeyVariables(variables),
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_SECONDS * SECOND_MS,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    tokenSecret: variables.TOKEN_SECRET,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    mapStyleUrl: variables.MAP_STYLE_URL,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    operatorContact: variables.OPERATOR_CONTACT,
    expoAccessToken: variables.EXPO_ACCESS_TOKEN,
    trustedProxies:
      variables.TRUSTED_PROXIES ??
      (inferProxyLocation(variables) === 'local' ? LOOPBACK_RANGES : undefined),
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
  const lines = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables || code === 'custom' ? message : 'is not set'}`;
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

/** For commands that need only `DATABASE_URL` and the encryption keys. */
export function parseKeySettings(environment: Environment) {
  return convertKeyVariables(parseEnvironment(keyEnvironmentSchema, environment));
}
