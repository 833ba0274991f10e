import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { addSubscription } from '@guide/server/data';
import {
  formatPostOffset,
  formatPublication,
  runSourcePolls,
  startSourceServer,
} from '@guide/server/test';
import { expect, expectNoSeriousAxeViolations, POSITIONS } from '../fixtures';
import { getRow, openSection, test } from './back-office-page';

test('a stale source is flagged, and its accident shows the source @extended', async ({
  openBackOffice,
  server,
}) => {
  const publisher = await startSourceServer();
  const location = formatPostOffset({ post: POSITIONS.outsideZones, meters: 300 });
  publisher.setContent(
    formatPublication(formatTimestamp(server.clock.getTimeMs()), { first: { location } }),
  );
  await addSubscription(
    { recordType: 'road-events', name: 'Útinform', url: publisher.url },
    { ...server.context, clock: { getTimeMs: () => Date.now() - 20 * MINUTE_MS } },
  ).finally(publisher.stopServer);
  await runSourcePolls(server);

  const page = await openBackOffice();
  await openSection(page, 'Sources');
  await expect(page.getByRole('alert')).toContainText('Out of date: Útinform');
  await expect(getRow(page, 'Útinform')).toContainText(/2\d\smin.*0 skipped.*could not be reached/);
  await expect(page.getByText(/^Map data: .*2027 \(.+\)$/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.goto('/');
  await page
    .getByRole('link', { name: /Accident/ })
    .first()
    .click();
  await expect(page.getByText('Official sourceÚtinformPositionApproximate')).toBeVisible();
});
