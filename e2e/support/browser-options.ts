import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const REGION_OPTIONS = { locale: 'en-GB', timezoneId: 'Europe/Budapest' };

export const PHONE_OPTIONS = { ...REGION_OPTIONS, viewport: { width: 390, height: 844 } };
export const DESKTOP_OPTIONS = { ...REGION_OPTIONS, viewport: { width: 1280, height: 800 } };

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
      .find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
