import { test } from '../fixtures';
import { importBudapestRules, importOperatorZones } from '../support/import-files';
import { followDemoTrip } from './demo-trip';

test.use({ viewport: { width: 1280, height: 860 }, shouldRasterizeMaps: false });

test('a trip in Budapest goes from typing an address to STOP on driving away', async ({
  app,
  server,
}) => {
  await importOperatorZones(server);
  await importBudapestRules(server);

  await followDemoTrip(app, {
    query: 'budapest hold u',
    resultName: /^Hold utca/,
    zoneCode: '0501',
    carrierName: 'Yettel',
    smsNumber: '+36207630501',
  });
});
