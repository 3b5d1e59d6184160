import { open } from 'node:fs/promises';
import { Refusal } from '@workshop/core/api/answer';
import {
  isClip,
  MAX_SECONDS,
  PHOTO_PIXELS,
  type ClipKind,
  type MediaKind,
} from '@workshop/core/media/limits';
import { fileTypeFromFile } from 'file-type';
import { unusableFile } from '../../platform/refusals';
import { CONTAINERS, probeClip, UnusableClip } from '../ffmpeg/probe';
import { requireVideoTools } from '../ffmpeg/support';
import { redraw } from './redraw';

/** What an upload turned out to be, and the local files to store for it. */
interface Inspected {
  mime: string;
  file: string;
  preview?: string;
}

const IMAGES = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif']);
const THUMBNAIL_PIXELS = 480;
const LOGO_PIXELS = 600;

const wrongType = (message: string) => new Refusal(415, 'wrong_file_type', message);

async function readText(path: string, from: 'start' | 'end', length: number): Promise<string> {
  const handle = await open(path);
  try {
    const position = from === 'start' ? 0 : Math.max(0, (await handle.stat()).size - length);
    const { buffer, bytesRead } = await handle.read({ buffer: Buffer.alloc(length), position });
    return buffer.toString('latin1', 0, bytesRead);
  } finally {
    await handle.close();
  }
}

async function typeOf(path: string): Promise<string | undefined> {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  // Some systems write a byte order mark or blank lines before a PDF's header, and every reader allows it.
  return (
    type?.mime ?? ((await readText(path, 'start', 1024)).includes('%PDF-') ? 'application/pdf' : undefined)
  );
}

async function inspectPdf(path: string): Promise<Inspected> {
  // A PDF has an end marker for each time it was saved, so only one with no object after it is the true end.
  const [, ...afterMarkers] = (await readText(path, 'end', 65_536)).split('%%EOF');
  if (/\d obj\b/.test(afterMarkers.at(-1) ?? '0 obj')) {
    throw unusableFile('This PDF is damaged or was cut short. Save or download it again.');
  }
  return { mime: 'application/pdf', file: path };
}

async function inspectImage(path: string, kind: MediaKind, mime: string): Promise<Inspected> {
  if (kind === 'logo') return { mime: 'image/png', file: await redraw(path, LOGO_PIXELS, 'png') };
  // A document is kept as it came, because History promises the original.
  if (kind === 'document') return { mime, file: path, preview: await redraw(path, THUMBNAIL_PIXELS, 'jpeg') };
  const file = await redraw(path, PHOTO_PIXELS, 'jpeg');
  return { mime: 'image/jpeg', file, preview: await redraw(file, THUMBNAIL_PIXELS, 'jpeg') };
}

async function inspectClip(path: string, kind: ClipKind, mime: string): Promise<Inspected> {
  const container = CONTAINERS[mime];
  if (!container) throw wrongType('This is not a video that can be used. Choose an MP4, MOV or WebM file.');
  await requireVideoTools();
  await probeClip(path, container, { maxSeconds: MAX_SECONDS[kind] }).catch((error) => {
    throw error instanceof UnusableClip ? unusableFile(error.message) : error;
  });
  return { mime, file: path };
}

/** Judges an upload by its bytes, never by its name or declared type. Other files are written beside it. */
export async function inspect(path: string, kind: MediaKind): Promise<Inspected> {
  if (!(await readText(path, 'start', 1))) throw unusableFile('This file is empty. Choose another.');
  const mime = (await typeOf(path)) ?? '';
  if (isClip(kind)) return inspectClip(path, kind, mime);
  if (IMAGES.has(mime)) return inspectImage(path, kind, mime);
  if (kind === 'document' && mime === 'application/pdf') return inspectPdf(path);
  if (mime.startsWith('image/'))
    throw wrongType('This kind of image cannot be shown. Save it as a JPEG or PNG.');
  throw wrongType(
    kind === 'document'
      ? 'This is not a PDF or an image. Choose a PDF, JPEG or PNG file.'
      : 'This is not an image. Choose a JPEG or PNG file.',
  );
}
