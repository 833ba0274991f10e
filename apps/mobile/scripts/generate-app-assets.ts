// Writes the app's icons and alert tone, and the website's logo. The output is committed.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { THEME_COLORS } from '@guide/design/theme';
import sharp from 'sharp';
import wavefile from 'wavefile';
import { TONE_FILE } from '../src/platform/audio/tone-and-speech-output';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../assets');
const WEBSITE_LOGO_FILE = path.join(import.meta.dirname, '../../web/src/layout/logo.svg');
const { primary: GREEN, accent: AMBER, danger: RED, onPrimary: WHITE } = THEME_COLORS.light;
const SAMPLE_RATE_HZ = 8000;
const NOTE_FREQUENCIES_HZ = [880, 1320];

// All shapes are centred on the origin of a canvas that is 1024 units wide.
const PIN_PATH = 'M0 372C-70 290-272 120-272-84a272 272 0 0 1 544 0C272 120 70 290 0 372Z';
/** The letter P, whose bowl surrounds a camera lens. */
const LETTER_PATH = 'M-112-246H22a122 122 0 0 1 0 244H-36V116H-112Z';
const LENS_CENTER = 'cx="22" cy="-124"';

const ROAD = `
  <path fill="none" stroke="${AMBER}" stroke-width="96" d="M-820 610-540 470C-260 330-120 400 60 372S380 250 540 130L820-80"/>`;

const EMBLEM = `
  <path d="${PIN_PATH}" fill="${WHITE}"/>
  <path d="${LETTER_PATH}" fill="${GREEN}"/>
  <circle ${LENS_CENTER} r="62" fill="${WHITE}"/>
  <circle ${LENS_CENTER} r="42" fill="${RED}"/>
  <circle cx="36" cy="-138" r="11" fill="${WHITE}"/>`;

/** Android draws only the alpha channel of notification icons and themed icons. */
const MONOCHROME_EMBLEM = `
  <g fill="${WHITE}">
    <path d="${PIN_PATH}${LETTER_PATH}" fill-rule="evenodd"/>
    <circle ${LENS_CENTER} r="54"/>
  </g>`;

/** A launcher's mask is guaranteed to keep only the central 61% of an adaptive icon. */
const ADAPTIVE_SCALE = 0.68;

const IMAGES = [
  { fileName: 'icon.png', shapes: ROAD + EMBLEM, isOpaque: true },
  { fileName: 'adaptive-icon.png', shapes: EMBLEM, scale: ADAPTIVE_SCALE },
  {
    fileName: 'adaptive-icon-background.png',
    shapes: ROAD,
    scale: ADAPTIVE_SCALE,
    isOpaque: true,
  },
  { fileName: 'monochrome-icon.png', shapes: MONOCHROME_EMBLEM, scale: ADAPTIVE_SCALE },
  { fileName: 'notification-icon.png', shapes: MONOCHROME_EMBLEM, scale: 1.28, sizePixels: 96 },
  // For the website's event page and its link preview.
  {
    fileName: '../../web/public/assets/app-icon.png',
    shapes: ROAD + EMBLEM,
    sizePixels: 320,
    isOpaque: true,
  },
];

function createSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${shapes}\n</svg>\n`;
}

function writeWebsiteLogo(): Promise<void> {
  const tile = `<rect x="-512" y="-512" width="1024" height="1024" rx="230" fill="${GREEN}"/>`;
  const shapes = `<clipPath id="tile">${tile}</clipPath>${tile}<g clip-path="url(#tile)">${ROAD}</g>`;
  return writeFile(WEBSITE_LOGO_FILE, createSvg(shapes + EMBLEM));
}

async function writeImages(): Promise<void> {
  for (const { fileName, shapes, scale = 1, sizePixels = 1024, isOpaque = false } of IMAGES) {
    const svg = createSvg(`<g transform="scale(${scale})">${shapes}</g>`);
    await sharp(Buffer.from(svg))
      .resize(sizePixels)
      .flatten(isOpaque && { background: GREEN })
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSET_DIRECTORY, fileName));
  }
}

/** Returns the amplitude, from -1 to 1, of two rising notes that are followed by silence. */
function getToneAmplitude(timeSeconds: number): number {
  const notePosition = (timeSeconds / TONE_FILE.toneSeconds) * NOTE_FREQUENCIES_HZ.length;
  const frequencyHz = NOTE_FREQUENCIES_HZ[Math.floor(notePosition)];
  if (frequencyHz === undefined) return 0;
  const envelope = Math.sqrt(Math.sin(Math.PI * (notePosition % 1)));
  return 0.8 * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSeconds);
}

async function writeAlertTone(): Promise<void> {
  const samples = Int16Array.from(
    { length: TONE_FILE.durationSeconds * SAMPLE_RATE_HZ },
    (_, index) => getToneAmplitude(index / SAMPLE_RATE_HZ) * 0x7fff,
  );
  const waveFile = new wavefile.WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  await writeFile(path.join(ASSET_DIRECTORY, 'alert-tone.wav'), waveFile.toBuffer());
}

await Promise.all([writeImages(), writeWebsiteLogo(), writeAlertTone()]);
