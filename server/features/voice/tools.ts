import { existsSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

export const RATE = 16_000;
export const TIME_LIMIT_MS = 10_000;

export const flags = (options: Record<string, string | number>) =>
  Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);

/** What voice commands need and this machine lacks, by Debian package name. Cheap enough to ask each time. */
export function missingSpeechTools(modelDir: string): string[] {
  const found = {
    ffmpeg: which.sync('ffmpeg', { nothrow: true }),
    pocketsphinx: which.sync('pocketsphinx_batch', { nothrow: true }),
    'pocketsphinx-en-us': existsSync(path.join(modelDir, 'mdef')),
  };
  return Object.entries(found).flatMap(([name, present]) => (present ? [] : name));
}
