import { existsSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

/** What voice commands need and this machine lacks, by Debian package name. Cheap enough to ask each time. */
export function missingSpeechTools(modelDir: string): string[] {
  const found = {
    ffmpeg: which.sync('ffmpeg', { nothrow: true }),
    pocketsphinx: which.sync('pocketsphinx_batch', { nothrow: true }),
    'pocketsphinx-en-us': existsSync(path.join(modelDir, 'mdef')),
  };
  return Object.entries(found).flatMap(([name, present]) => (present ? [] : name));
}
