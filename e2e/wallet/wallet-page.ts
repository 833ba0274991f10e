import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Locator, Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const decoderFile = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(decoderFile)).buffer } });

/** Decodes a screenshot without `tryInvert`, which checkout scanners do not support. */
export async function decodeScreen(page: Page): Promise<{ format: string; text: string }[]> {
  const results = await readBarcodes(await page.screenshot(), {
    textMode: 'Plain',
    tryInvert: false,
  });
  return results.map(({ format, text }) => ({ format, text }));
}

export function getButton(page: Page | Locator, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
  container: Page | Locator = page,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(container, buttonName).click();
  await (await fileChooser).setFiles(file);
}

/** Requires the route `/cards`, and returns to it. */
export async function importCards(
  page: Page,
  rows: [name: string, value: string, format: string][],
): Promise<void> {
  await getButton(page, 'Import and export').click();
  const csv = ['store,cardid,barcodetype', ...rows.map((row) => row.join())].join('\n');
  await chooseFile(page, 'Choose a file', {
    name: 'catima.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await page.getByText(/cards? imported/).waitFor();
  await page.goBack();
}
