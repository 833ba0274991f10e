import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://guide@/guide?host=/var/run/postgresql',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'no-reply@example.com',
  TOKEN_SECRET: 'x'.repeat(32),
  CARD_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  PUBLIC_URL: 'https://guide.example.com/',
};

test('applies defaults, and treats an empty variable as unset', () => {
  expect(
    parseSettings({ ...ENVIRONMENT, PORT: '', TRUSTED_PROXIES: '10.0.0.0/8, ::1' }),
  ).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    publicUrl: 'https://guide.example.com',
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test.each(Object.keys(ENVIRONMENT))('has no default for %s', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name}: is not set`);
});

test('names every invalid variable without printing its value', () => {
  expect(() =>
    parseSettings({ ...ENVIRONMENT, TOKEN_SECRET: 'hunter2', CARD_ENCRYPTION_KEY: 'c2hvcnQ=' }),
  ).toThrow(
    /^Invalid settings:\n {2}CARD_ENCRYPTION_KEY: must be 32 bytes in base64\n {2}TOKEN_SECRET: must have at least 32 characters$/,
  );
});

test('an https PUBLIC_URL trusts a local proxy, and requires any other to be listed', () => {
  const getProxies = (variables: Record<string, string>) =>
    parseSettings({ ...ENVIRONMENT, ...variables }).trustedProxies;

  expect(getProxies({})).toEqual(['127.0.0.0/8', '::1']);
  expect(() => getProxies({ HOST: '0.0.0.0' })).toThrow('TRUSTED_PROXIES: must list the proxy');
  expect(getProxies({ HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.1' })).toEqual(['10.0.0.1']);
  expect(getProxies({ HOST: '0.0.0.0', PUBLIC_URL: 'http://guide.example.com' })).toBeUndefined();
});
