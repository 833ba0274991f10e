// Values as people write them. Imported files and the back office's forms share these conversions.
// Each returns `undefined` for a text that is invalid or ambiguous.
export * from './positions';
export * from './quantities';
