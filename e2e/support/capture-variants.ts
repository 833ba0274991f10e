import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { AppDriver } from './app-driver';
import { scaleFonts } from './scale-fonts';

const VARIANTS = [
  { colorScheme: 'light', language: 'en', fontScale: 1 },
  { colorScheme: 'light', language: 'hu', fontScale: 1 },
  { colorScheme: 'light', language: 'hu', fontScale: 2 },
  { colorScheme: 'dark', language: 'hu', fontScale: 1 },
  { colorScheme: 'dark', language: 'en', fontScale: 1 },
] as const;
/** The delay for tile loading and CSS transitions before each screenshot. */
const RENDER_DELAY_MS = 1200;

/** Writes one image of the current screen in both themes, both languages and with the largest text. */
export async function captureVariants(
  { page, setLanguage }: AppDriver,
  outputFile: string,
): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const { colorScheme, language, fontScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await setLanguage(language);
    const restoreFonts = await scaleFonts(page, fontScale);
    await page.waitForTimeout(RENDER_DELAY_MS);
    screenshots.push(await page.screenshot());
    await restoreFonts();
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await mkdir(path.dirname(outputFile), { recursive: true });
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 12, background: '#888888' },
  }).toFile(outputFile);
}
