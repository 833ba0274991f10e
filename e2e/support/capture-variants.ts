import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { AppDriver } from './app-driver';

const VARIANTS = [
  { colorScheme: 'light', language: 'en' },
  { colorScheme: 'light', language: 'hu' },
  { colorScheme: 'dark', language: 'hu' },
  { colorScheme: 'dark', language: 'en' },
] as const;
/** Leaves time for map tiles and transitions. */
const RENDER_DELAY_MS = 1200;

/** Writes one image of the current screen in both themes and both languages. */
export async function captureVariants(
  { page, setLanguage }: AppDriver,
  outputFile: string,
): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const { colorScheme, language } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await setLanguage(language);
    await page.waitForTimeout(RENDER_DELAY_MS);
    screenshots.push(await page.screenshot());
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await mkdir(path.dirname(outputFile), { recursive: true });
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 12, background: '#888888' },
  }).toFile(outputFile);
}
