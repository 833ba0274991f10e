import { getTestDataPath } from '@guide/core/test/test-data';
import { REPOSITORY_DIRECTORY } from '@guide/tools/dev';
import { execa } from 'execa';
import { test } from '../fixtures';
import { followDemoTrip } from './demo-trip';

test.use({ viewport: { width: 1280, height: 860 }, shouldRasterizeMaps: false });

test('a trip in Budapest goes from typing an address to STOP on driving away', async ({
  app,
  server,
}) => {
  const zonesFile = getTestDataPath('imports/parking-zones-2018.json');
  await execa({
    cwd: REPOSITORY_DIRECTORY,
    env: { DATABASE_URL: server.databaseUrl },
  })`npm run data:import -- parking-zones ${zonesFile} --data-date 2017-12-08`;

  await followDemoTrip(app, {
    query: 'budapest hold u',
    resultName: /^Hold utca/,
    zoneCode: '0501',
    carrierName: 'Yettel',
    smsNumber: '+36207630501',
  });
});
