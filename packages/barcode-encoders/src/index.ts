// Metro does not tree-shake, and etiket's unused symbologies and renderers are 0.3 MB of bytecode.
// `npm ci` therefore builds this package with esbuild, which keeps only these exports.
export { encodeAztec } from 'etiket/aztec';
export {
  encodeCodabar,
  encodeCode128,
  encodeCode39,
  encodeCode39Extended,
  encodeCode93Extended,
  encodeEAN13,
  encodeEAN8,
  encodeGS1128,
  encodeITF,
  encodeUPCA,
  encodeUPCE,
} from 'etiket/barcode';
export { encodeDataMatrix } from 'etiket/datamatrix';
export { encodePDF417 } from 'etiket/pdf417';
