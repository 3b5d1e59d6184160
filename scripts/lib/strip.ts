import sharp from 'sharp';

// In the pixels of a screenshot taken at twice the density.
const GAP = 80;
const CORNER = 48;
const GROUND = '#d9dee7';
const SAVED_WIDTH = 2200;

async function rounded(screenshot: Buffer) {
  const { width, height } = await sharp(screenshot).metadata();
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`;
  const input = await sharp(screenshot)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
  return { input, width, height };
}

/** Saves screenshots side by side, with rounded corners, as one small PNG. */
export async function saveStrip(file: string, screenshots: Buffer[]) {
  const screens = await Promise.all(screenshots.map(rounded));
  const leftOf = (index: number) =>
    screens.slice(0, index).reduce((sum, { width }) => sum + width + GAP, GAP);
  const height = Math.max(...screens.map((screen) => screen.height)) + 2 * GAP;
  const strip = await sharp({
    create: { width: leftOf(screens.length), height, channels: 3, background: GROUND },
  })
    .composite(screens.map(({ input }, index) => ({ input, left: leftOf(index), top: GAP })))
    .png()
    .toBuffer();
  await sharp(strip).resize(SAVED_WIDTH).png({ palette: true, dither: 0 }).toFile(file);
}
