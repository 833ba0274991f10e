import { readDataset } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { publishTestMap } from '@guide/server/test';
import { expect, test } from './fixtures';

test('the account tab follows a map that arrives on Wi-Fi @extended', async ({
  app,
  page,
  server,
}) => {
  await app.launch('/account');
  await expect(page.getByText(/^Map data: .*Jan.*2027$/)).toBeVisible();
  const { mapFiles } = await readDataset(await getDatasetDirectory('sample'));
  await publishTestMap(server, mapFiles, { dataDate: '2027-02-03', attribution: 'Newer source' });

  await page.evaluate(() =>
    window.simulator!.stores.network.setState({ isOnWifi: true, wifiAddress: '172.20.10.2' }),
  );
  await expect(page.getByText('Tap to download the newer map (1 MB).')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  const downloadButton = page.getByRole('button', { name: 'Download (1 MB)' });
  await downloadButton.click();
  await expect(downloadButton).toBeHidden();

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText(/^Map data: .*Feb.*2027$/)).toBeVisible();
  await expect(page.getByText('Newer source')).toBeVisible();
  await expect(page.getByText('Updates automatically on Wi-Fi.')).toBeVisible();
});
