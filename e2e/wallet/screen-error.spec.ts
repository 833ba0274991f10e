import { createTestRequest } from '@guide/core/test/parking-fixtures';
import { expect, test } from '../fixtures';
import { importCards } from './wallet-page';

test('a screen that throws loses neither a card nor the parking session @extended', async ({
  app,
  page,
  pageErrors,
}) => {
  await app.launch('/cards', { network: { mode: 'offline' }, sms: { mode: 'unattended' } });
  await importCards(page, [['Aranyhal', '1111', 'CODE_128']]);
  const runtime = await page.evaluateHandle(() => window.runtimeLoader!.loadRuntime());
  await runtime.evaluate(
    ({ parking }, request) => parking.startSession(request),
    createTestRequest(),
  );

  await runtime.evaluate(({ wallet }) => wallet.store.setState({ cards: [{} as never] }));
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await runtime.evaluate(({ wallet }) => wallet.store.setState(wallet.store.getInitialState()));
  await retryButton.click();

  await page.getByRole('tab', { name: 'Cards' }).click();
  await expect(page.getByRole('button', { name: /^Aranyhal/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Parking' }).click();
  await expect(page.getByRole('button', { name: /^Stop/ })).toBeVisible();
  expect(pageErrors.splice(0)).not.toEqual([]);
});
