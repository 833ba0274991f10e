import { readFileSync } from 'node:fs';
import { parseGpx } from '@guide/streets/gpx';

function readSampleFile(fileName: string): string {
  return readFileSync(new URL(`../../data/${fileName}`, import.meta.url), 'utf8');
}

export const POSITIONS: typeof import('../../data/positions.json') = JSON.parse(
  readSampleFile('positions.json'),
);

/** Passes `POSITIONS.twoWayCamera` and ends in zone Z1. */
export const DEMO_DRIVE = parseGpx(readSampleFile('demo-drive.gpx'));
