import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { AppDriver } from './app-driver';

const VARIANTS = [
  { colorScheme: 'light', language: 'en', fontScale: 1 },
  { colorScheme: 'light', language: 'hu', fontScale: 1 },
  { colorScheme: 'light', language: 'hu', fontScale: 1.5 },
  { colorScheme: 'dark', language: 'hu', fontScale: 1 },
  { colorScheme: 'dark', language: 'en', fontScale: 1 },
] as const;
/** The delay for tile loading and CSS transitions before each screenshot. */
const RENDER_DELAY_MS = 1200;

/**
 * Scales font sizes and line heights as a phone's text size setting does; react-native-web has no
 * such setting. Returns the function that restores them.
 */
async function scaleFonts(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((scale) => {
    const elements = [...document.querySelectorAll('#root :is([dir="auto"], input, textarea)')];
    const keyframes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
    });
    // A filling animation overrides the styles without changing what React has rendered.
    return elements.map((element, index) =>
      element.animate(keyframes[index] ?? null, { fill: 'forwards' }),
    );
  }, fontScale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/** Writes one image of the current screen in both themes, both languages and with large text. */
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
