import sharp from 'sharp';

/** Symbols on a 24 by 24 grid. */
const SYMBOL_PATHS = {
  shirt: 'M8 3 2 7l2 4 3-1v11h10V10l3 1 2-4-6-4a4 3 0 0 1-8 0z',
  cup: 'M3 8h14v1h2a3 3 0 0 1 0 7h-2a5 4 0 0 1-5 4H8a5 5 0 0 1-5-5zm14 3v3h2a1.5 1.5 0 0 0 0-3zM6 2h2v4H6zm6 0h2v4h-2z',
  mountain: 'M1 21 9 4l5 10 3-4 6 11z',
  flower: 'M6 3l3 3 3-4 3 4 3-3v6a6 6 0 0 1-5 6v4l6-3-2 5-4 1h-2l-4-1-2-5 6 3v-4a6 6 0 0 1-5-6z',
  bread: 'M2 15a10 8 0 0 1 20 0v4H2zm5-4 1 4h1.5l-1-4zm4.25-1v5h1.5v-5zM15.5 11l-1 4H16l1-4z',
  star: 'M12 1l3.3 7 7.7 1-5.6 5.3 1.4 7.7-6.8-3.7L5.2 22l1.4-7.7L1 9l7.7-1z',
};

interface PictureStyle {
  color: string;
  symbol: keyof typeof SYMBOL_PATHS;
}

function drawSymbol({ symbol, color }: PictureStyle, x: number, y: number, size: number): string {
  return `<path d="${SYMBOL_PATHS[symbol]}" fill="${color}" fill-rule="evenodd" transform="translate(${x} ${y}) scale(${size / 24})"/>`;
}

function drawRectangle(color: string, x: number, y: number, width: number, height: number): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

function repeatShape(shapeCount: number, drawShape: (index: number) => string): string {
  return Array.from({ length: shapeCount }, (_, index) => drawShape(index)).join('');
}

function renderPicture(width: number, height: number, shapes: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

export function drawStorefront(style: PictureStyle): Promise<Buffer> {
  return renderPicture(900, 600, [
    drawRectangle('#EFE6D6', 0, 0, 900, 600),
    drawRectangle('#B9B3A8', 0, 550, 900, 50),
    drawRectangle(style.color, 70, 50, 760, 500),
    drawSymbol({ ...style, color: 'white' }, 410, 65, 80),
    drawRectangle('#DDEFF5', 105, 220, 480, 270),
    drawRectangle('#DDEFF5', 625, 220, 170, 330),
    drawRectangle(style.color, 640, 390, 10, 60),
    repeatShape(3, (index) => drawSymbol(style, 135 + index * 150, 340, 120)),
    repeatShape(
      10,
      (index) =>
        `<path d="M${50 + index * 80} 160h80v80a40 40 0 0 1-80 0z" fill="${index % 2 ? 'white' : '#33403A'}"/>`,
    ),
  ]);
}

export function drawShelves(style: PictureStyle): Promise<Buffer> {
  const colors = [style.color, '#E0A030', '#33403A', '#7FA99B'];
  return renderPicture(900, 600, [
    drawRectangle('#F8F3EA', 0, 0, 900, 600),
    repeatShape(3, (index) => drawRectangle('#A67C52', 50, 170 + index * 180, 800, 16)),
    repeatShape(15, (index) => {
      const color = colors[index % colors.length] ?? style.color;
      return drawSymbol(
        { ...style, color },
        80 + (index % 5) * 155,
        60 + Math.floor(index / 5) * 180,
        120,
      );
    }),
  ]);
}

export function drawLogo(style: PictureStyle): Promise<Buffer> {
  return renderPicture(320, 320, [
    drawRectangle(style.color, 0, 0, 320, 320),
    drawSymbol({ ...style, color: 'white' }, 60, 60, 200),
  ]);
}

export function drawPriceBoard(tariffPerHour: number): Promise<Buffer> {
  return renderPicture(640, 320, [
    drawRectangle('#1A56A8', 0, 0, 640, 320),
    `<text x="320" y="190" text-anchor="middle" font-family="sans-serif" font-size="80" fill="white">${tariffPerHour} Ft/óra</text>`,
  ]);
}
