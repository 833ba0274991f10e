import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import type { EncodedBarcode } from '../../src/features/wallet/barcode/trace-symbol';

const PIXELS_PER_MODULE = 3;
const LINEAR_HEIGHT_MODULES = 10;

const decoderFile = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(decoderFile)).buffer } });

/** Draws `symbol`, and returns what ZXing reads from the image. */
export async function scanSymbol(symbol: EncodedBarcode, options: ReaderOptions) {
  const { width, height, path } = symbol;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" preserveAspectRatio="none"
      width="${width * PIXELS_PER_MODULE}"
      height="${(height ?? LINEAR_HEIGHT_MODULES) * PIXELS_PER_MODULE}"
      viewBox="0 0 ${width} ${height ?? 1}"
    ><path d="${path}"/></svg>`;
  const image = await sharp(Buffer.from(svg.trim()))
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  const [result] = await readBarcodes(image, options);
  return result;
}
