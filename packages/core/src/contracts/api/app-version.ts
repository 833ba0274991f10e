import { z } from 'zod';

/** Carries the app's version in each of its requests. Other clients omit it. */
export const APP_VERSION_HEADER = 'app-version';

/** The status of the problem `app-update-required`. */
export const UPDATE_REQUIRED_STATUS = 426;

export const appVersionSchema = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,9}){0,2}$/, 'must be a version such as 1.2.0');

/** Compares two values of `appVersionSchema`. An omitted component counts as 0. */
export function isVersionBelow(version: string, minVersion: string): boolean {
  const components = version.split('.').map(Number);
  for (const [index, minComponent] of minVersion.split('.').map(Number).entries()) {
    const component = components[index] ?? 0;
    if (component !== minComponent) return component < minComponent;
  }
  return false;
}
