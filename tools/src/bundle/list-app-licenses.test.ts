import { expect, test } from 'vitest';
import { listAppLicenses } from './list-app-licenses';

const licensesByName = new Map(listAppLicenses().map((license) => [license.name, license]));

test.each([
  ['a direct dependency', 'react-native', 'Meta Platforms'],
  ['an indirect dependency', 'kdbush', 'ISC License'],
  ['a package with restricted exports', '@hookform/resolvers', 'MIT License'],
  ['a font with a second licence file', '@expo-google-fonts/fira-sans', 'SIL OPEN FONT LICENSE'],
])('includes the text of %s', (_description, name, expectedText) => {
  expect(licensesByName.get(name)?.text).toContain(expectedText);
});

test('omits workspaces, and the dependencies of development and of the server', () => {
  const names = ['@guide/core', 'jest-expo', 'fastify', 'opening_hours'];
  expect(names.filter((name) => licensesByName.has(name))).toEqual([]);
});
