// Hermes and Expo's polyfills lack these properties. ESLint forbids them in the app's own code;
// their removal also makes a test fail when a library depends on one.
const MISSING_MEMBERS: [owner: object, names: string[]][] = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [globalThis, ['crypto', 'SharedArrayBuffer', 'WebAssembly']],
];

for (const [owner, names] of MISSING_MEMBERS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
