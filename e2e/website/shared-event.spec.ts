import { randomUUID } from 'node:crypto';
import { createRoadEventClient } from '@guide/server/test';
import { expect, expectNoSeriousAxeViolations, POSITIONS, test } from '../fixtures';
import { PHONE_OPTIONS } from '../support/browser-options';

test('a shared event has a link preview in which a note stays text, and introduces the app', async ({
  server,
  openWebsite,
}) => {
  const { sendReport } = createRoadEventClient(server);
  const note = `"><b>Két sáv</b> &amp; $& $' </head>`;
  const accident = await sendReport({ type: 'accident', note, ...POSITIONS.outsideZones });
  const policeCheck = await sendReport({ type: 'police', note: 'Only for moderators' });

  const crawler = await openWebsite(`/road-events/${accident.id}`, { javaScriptEnabled: false });
  const readTag = (name: string) =>
    crawler.locator(`head meta[property="og:${name}"]`).getAttribute('content');
  expect(await readTag('title')).toBe('Baleset: Rákóczi út, Budapest');
  expect((await readTag('description'))?.split(' · ').slice(1)).toEqual(['Mindkét irány', note]);
  await expect(crawler.locator('b')).toHaveCount(0);
  const image = await crawler.request.get(new URL((await readTag('image'))!).pathname);
  expect(image.headers()['content-type']).toBe('image/png');

  await crawler.goto(`/road-events/${policeCheck.id}`);
  expect(await readTag('description')).not.toContain('Only for moderators');
  for (const id of [randomUUID(), 'not-a-uuid']) {
    expect((await crawler.goto(`/road-events/${id}`))?.status()).toBe(200);
    await expect(crawler.locator('meta[property]')).toHaveCount(0);
  }

  const page = await openWebsite(`/road-events/${accident.id}`, PHONE_OPTIONS);
  const getLink = (name: string) => page.getByRole('link', { name });
  await expect(page.getByText('even behind Waze')).toBeVisible();
  await expect(getLink('Google Play')).toHaveAttribute(
    'href',
    server.context.settings.playStoreUrl!,
  );
  await expect(getLink('App Store')).toHaveCount(0);
  await expect(getLink('Open in the app')).toHaveAttribute(
    'href',
    `trafficguide://road-events/${accident.id}`,
  );
  await expectNoSeriousAxeViolations(page);
});
