import { expect, test } from '../fixtures';

/** A translation, and a translation key, which only the back office's components use. */
const BACK_OFFICE_TEXTS = ['The back office is for moderators', 'auditLog.'];

test("the public pages load none of the back office's code @extended", async ({
  createPage,
  server,
}) => {
  const page = await createPage({ baseURL: server.url });
  const scriptUrls = new Set<string>();
  page.on('request', (request) => request.url().endsWith('.js') && scriptUrls.add(request.url()));

  async function listLoadedTexts(): Promise<string[]> {
    const scripts = await Promise.all(
      [...scriptUrls].map(async (url) => (await fetch(url)).text()),
    );
    return BACK_OFFICE_TEXTS.filter((text) => scripts.some((script) => script.includes(text)));
  }

  for (const path of ['/', '/report', '/road-events/unknown', '/account', '/privacy']) {
    await page.goto(path);
    await page.getByRole('heading', { level: 1 }).waitFor();
  }
  expect(await listLoadedTexts()).toEqual([]);

  // A chunk that fails to load must leave a way to load it again.
  await page.route('**/back-office-*.js', (route) => route.abort());
  await page.goto('/back-office');
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByText('The back office is for moderators')).toBeVisible();
  await expect.poll(listLoadedTexts).toEqual(BACK_OFFICE_TEXTS);
});
