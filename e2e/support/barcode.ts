import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

/** Writes a picture of a barcode, as a .mjpeg file that the fake camera can show. */
export async function photographBarcode(file: string, text: string, format: 'UPCA' | 'EAN13' | 'Code128') {
  const wasm = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const { svg } = await writeBarcode(text, { format, scale: 3 });
  await sharp({ create: { width: 640, height: 480, channels: 3, background: '#b8a684' } })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toFile(file);
  return file;
}
