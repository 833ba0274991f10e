import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../../..');

function listSourceFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.ts$/.test(name))
    .map((name) => path.join(directory, name));
}

function readSource(file: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
}

function findMatchingLines(files: string[], pattern: RegExp): string[] {
  return files.flatMap((file) =>
    readSource(file)
      .split('\n')
      .filter((line) => pattern.test(line))
      .map((line) => `${file}: ${line.trim()}`),
  );
}

const APP_FILES = [
  ...listSourceFiles('packages/design/src/texts/hu'),
  ...listSourceFiles('apps/mobile/src/i18n/locales/hu'),
  'apps/mobile/app.config.ts',
];
const ALL_FILES = [
  ...APP_FILES,
  ...listSourceFiles('apps/web/src/i18n/locales/hu'),
  'apps/web/index.html',
  // The texts of pushes and mails are declared in the modules that send them.
  ...listSourceFiles('apps/server/src/modules').filter((file) => /\bhu:/.test(readSource(file))),
];

describe('the Hungarian texts', () => {
  test.each([
    ['jelzés', /bejelent(?!kez)|jelent(hetsz|sd) be/i],
    ['figyelmeztetés', /riaszt|traffipaxjelz|útfigyelmeztet/i],
    ['közúti esemény', /útinfó|útesemény|forgalmi esemény/i],
    ['traffipax', /trafipax/i],
    ['torlódás', /dugó/i],
    ['belépés', /bejelentkez|jelentkezz be/i],
    ['kilépés', /kijelentkez|jelentkezz ki/i],
    ['akció', /ajánlat/i],
    ['alkalmazás', /\b[Aa]z app/],
    ['link', /hivatkozás/i],
    ['fotó', /fénykép/i],
    ['magyar idő', /budapesti idő/i],
  ])('use the glossary term "%s" instead of %s', (term, retiredPattern) => {
    expect(findMatchingLines(ALL_FILES, new RegExp(term, 'i'))).not.toEqual([]);
    expect(findMatchingLines(ALL_FILES, retiredPattern)).toEqual([]);
  });

  test.each([
    ['formal address', /(?<!\p{L})(Ön(nek|t)?|[Kk]érjük)(?!\p{L})/u],
    ['article before an interpolated value', /a\(z\)|(?<!\p{L})az? „?\{\{/iu],
    ['vowel-dependent suffix on an interpolated value', /\}\}”?-(?!ig|kor)\p{L}/u],
  ])('have no %s', (_description, pattern) => {
    expect(findMatchingLines(ALL_FILES, pattern)).toEqual([]);
  });

  test('have no implementation terms in the app', () => {
    expect(findMatchingLines(APP_FILES, /szerver|munkamenet|szinkroniz/i)).toEqual([]);
  });
});
