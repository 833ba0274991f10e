/** Lengths are in modules, and include the quiet zone. */
export interface EncodedBarcode {
  width: number;
  /** `null` for a linear symbol, whose path is one unit high and stretches to any height. */
  height: number | null;
  /** An SVG path of the dark modules. */
  path: string;
}

/** The widest quiet zones among the formats: those of EAN-13 and of QR Code. */
const LINEAR_QUIET_ZONE_MODULES = 11;
const MATRIX_QUIET_ZONE_MODULES = 4;

function formatRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** `runWidths` alternates between bars and spaces. */
export function traceLinearSymbol(runWidths: number[]): EncodedBarcode {
  let x = LINEAR_QUIET_ZONE_MODULES;
  let path = '';
  for (const [index, width] of runWidths.entries()) {
    if (index % 2 === 0) path += formatRectangle(x, 0, width, 1);
    x += width;
  }
  return { width: x + LINEAR_QUIET_ZONE_MODULES, height: null, path };
}

/** A truthy item of `rows` is a dark module. */
export function traceMatrixSymbol(
  rows: ArrayLike<boolean | number>[],
  rowHeight = 1,
): EncodedBarcode {
  const margin = MATRIX_QUIET_ZONE_MODULES;
  const width = rows[0]?.length ?? 0;
  let path = '';
  for (const [rowIndex, row] of rows.entries()) {
    for (let x = 0; x < width; x += 1) {
      const startX = x;
      while (row[x]) x += 1;
      if (x === startX) continue;
      path += formatRectangle(
        margin + startX,
        margin + rowIndex * rowHeight,
        x - startX,
        rowHeight,
      );
    }
  }
  return { width: width + 2 * margin, height: rows.length * rowHeight + 2 * margin, path };
}
