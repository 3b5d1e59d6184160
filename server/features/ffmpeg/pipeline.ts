import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import {
  joinArguments,
  posterArguments,
  SEGMENT_ENCODING,
  segmentArguments,
  segmentSeconds,
  type Clip,
  type Orientation,
} from './arguments';
import { checkLength } from './probe';
import { run } from './run';

/** A file in the one format that can be joined by stream copy. */
export interface Segment {
  path: string;
  seconds: number;
}

export interface Encoder {
  version: string;
  toneMaps: boolean;
  signal?: AbortSignal | undefined;
}

const COPY_TIMEOUT_MS = 120_000;
// Room for 4K HDR on a busy two-core server, and still an end to a file that makes ffmpeg spin.
const encodeTimeoutMs = (clip: Clip) => Math.round(120_000 + clip.seconds * 10_000);

/** Segments are safe to join only if this is the same for all of them. */
export const encoderFingerprint = ({ version }: Encoder) =>
  createHash('sha256')
    .update([version, ...SEGMENT_ENCODING].join(' '))
    .digest('hex')
    .slice(0, 12);

export async function encodeSegment(
  clip: Clip,
  orientation: Orientation,
  output: string,
  { toneMaps, signal }: Encoder,
): Promise<Segment> {
  const args = segmentArguments(clip, output, { orientation, toneMaps });
  await run('ffmpeg', args, { timeoutMs: encodeTimeoutMs(clip), signal });
  return { path: output, seconds: segmentSeconds(clip) };
}

/** The segments must be in the output's folder. */
export async function joinSegments(
  segments: Segment[],
  output: string,
  { signal }: Encoder,
): Promise<Segment> {
  const playlist = join(dirname(output), 'playlist.txt');
  // Stating each duration keeps the sound's encoder delay from adding a gap at every join.
  const lines = segments.map(
    ({ path, seconds }) => `file ${basename(path)}\nduration ${seconds.toFixed(6)}\n`,
  );
  await writeFile(playlist, lines.join(''));
  await run('ffmpeg', joinArguments(playlist, output), { timeoutMs: COPY_TIMEOUT_MS, signal });
  const seconds = segments.reduce((sum, segment) => sum + segment.seconds, 0);
  await checkLength(output, seconds, signal);
  return { path: output, seconds };
}

/** A second in, the camera has settled. */
export async function drawPoster(segment: Segment, output: string, { signal }: Encoder): Promise<void> {
  const at = Math.min(1, Math.max(0, segment.seconds / 2 - 0.02));
  await run('ffmpeg', posterArguments(segment.path, at, output), { timeoutMs: COPY_TIMEOUT_MS, signal });
}
