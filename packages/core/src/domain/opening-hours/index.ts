// The app must not import this entry: it holds the opening_hours package, which is LGPL-licensed,
// 1 MB large, and needs up to half a second per value on Hermes. The app uses `compiled-hours`.
export * from './compile-hours';
