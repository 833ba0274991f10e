import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** In order of preference. The headless shell creates no browser window for each context. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const DISABLED_CHROMIUM_FEATURES = [
  // Even without a window, each browser profile would start a renderer for its address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, which needs these off for reliable input and navigation,
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
  // and these to prevent background network requests.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];
const REGION_OPTIONS = { locale: 'en-GB', timezoneId: 'Europe/Budapest' };

export const PHONE_OPTIONS = { ...REGION_OPTIONS, viewport: { width: 390, height: 844 } };
export const DESKTOP_OPTIONS = { ...REGION_OPTIONS, viewport: { width: 1280, height: 800 } };

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      PATH.split(path.delimiter).map((directory) => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
      // Without a GPU, compositing in software is faster than emulating one. WebGL still works.
      '--disable-gpu-compositing',
      ...extraArguments,
    ],
  };
}
