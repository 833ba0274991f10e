import { parseSettings, type Settings } from '../src/settings';

/** The app's dev entry runs on another port of the same machine. */
export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export const LOCAL_ENVIRONMENT = {
  MAIL_FROM: 'Traffic Camera Parking Guide <no-reply@example.com>',
  TOKEN_SECRET: 'insecure-token-secret-for-development',
  CARD_ENCRYPTION_KEY: Buffer.alloc(32, 'insecure').toString('base64'),
  PUBLIC_URL: 'http://127.0.0.1',
  DATABASE_POOL_SIZE: '6',
  // Development and tests load whole datasets through the server's pool.
  DATABASE_TIMEOUT_SECONDS: '600',
  LOG_LEVEL: 'error',
};

/** Completes `environment` with the values that development and tests share. */
export function createLocalSettings(environment: Record<string, string | undefined>): Settings {
  return parseSettings({ ...LOCAL_ENVIRONMENT, ...environment });
}
