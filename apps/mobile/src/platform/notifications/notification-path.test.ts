import { expect, test } from 'vitest';
import { readNotificationPath } from './notification-path';

test('only the action button opens actionPath', () => {
  const data = { path: '/parking', actionPath: '/parking?stop=1' };
  expect(readNotificationPath(data, 'body')).toBe('/parking');
  expect(readNotificationPath(data, 'action')).toBe('/parking?stop=1');
  expect(readNotificationPath({ path: '/' }, 'action')).toBe('/');
});

test.each([undefined, 1, '', 'sms:1', 'https://example.com', '//example.com', '/\\example.com'])(
  'ignores the path %j',
  (path) => {
    expect(readNotificationPath({ path }, 'body')).toBeNull();
  },
);
