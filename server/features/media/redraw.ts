import { writeFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import type { Metadata } from 'sharp';
import { unusableFile } from '../../platform/refusals';

/** Most images are read a few rows at a time. The rest are held whole, at several bytes a pixel, however small the file. */
const inRows = { mostPixels: 120e6, inTurn: pLimit(4), advice: 'Choose a smaller one.' };
const whole = {
  mostPixels: 26e6,
  inTurn: pLimit(1),
  advice: 'Choose a smaller one, or save it as a plain JPEG.',
};

const LONGEST_SIDE = 20_000;

const readingOf = ({ format, isProgressive }: Metadata) =>
  (format === 'jpeg' || format === 'png') && !isProgressive ? inRows : whole;

function damaged(): never {
  throw unusableFile('This image is damaged or was cut short. Take or save it again.');
}

/** Turns the image upright and shrinks it, to a file beside it. sharp writes no metadata, so the location goes too. */
export async function redraw(path: string, pixels: number, format: 'jpeg' | 'png'): Promise<string> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(path, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const header = await image.metadata().catch(damaged);
  const { mostPixels, inTurn, advice } = readingOf(header);
  if (header.width * header.height > mostPixels)
    throw unusableFile(`This image is larger than ${mostPixels / 1e6} megapixels. ${advice}`);
  if (Math.max(header.width, header.height) > LONGEST_SIDE)
    throw unusableFile(`This image is over ${LONGEST_SIDE} pixels long. Choose a smaller one.`);

  image.resize({ width: pixels, height: pixels, fit: 'inside', withoutEnlargement: true });
  const encoded =
    format === 'png' ? image.png() : image.flatten({ background: 'white' }).jpeg({ quality: 82 });
  // Encoding to memory first keeps a full disk from being blamed on the image.
  const bytes = await inTurn(() => encoded.toBuffer()).catch(damaged);
  const output = `${path}.${pixels}`;
  await writeFile(output, bytes);
  return output;
}
