export * from './parse-gpx';
