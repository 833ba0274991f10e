import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startSourceServer } from '../../../test';
import { readContent } from './byte-streams';
import { downloadSource } from './download-source';

const publisher = await startSourceServer();
afterAll(() => publisher.stopServer());

it('follows a redirect within the origin with the credentials of the URL', async () => {
  publisher.setContent(({ url, headers }, response) =>
    url === '/moved'
      ? response.end(headers.authorization)
      : response.writeHead(301, { location: '/moved' }).end(),
  );
  expect(await text(downloadSource(publisher.url.replace('//', '//user:p%40ss@')))).toBe(
    `Basic ${btoa('user:p@ss')}`,
  );
});

it('follows no redirect to another plain HTTP origin', async () => {
  const otherServer = await startSourceServer();
  onTestFinished(() => otherServer.stopServer());
  publisher.setContent((_, response) =>
    response.writeHead(302, { location: otherServer.url }).end(),
  );
  await expect(text(downloadSource(publisher.url))).rejects.toThrow('another origin');
});

it('times out during a body that never ends', async () => {
  publisher.setContent((_, response) =>
    response.write(gzipSync('x'.repeat(1000), { level: 0 }).subarray(0, 500)),
  );
  await expect(text(readContent(downloadSource(publisher.url, 100), 10_000))).rejects.toMatchObject(
    { code: 'timeout' },
  );
});

it.each([
  ['plain', Buffer.alloc(10_001)],
  ['gzipped', gzipSync(Buffer.alloc(10_001))],
])('rejects %s content above the size limit', async (_, content) => {
  publisher.setContent(content);
  await expect(text(readContent(downloadSource(publisher.url), 10_000))).rejects.toMatchObject({
    code: 'too-large',
  });
});
