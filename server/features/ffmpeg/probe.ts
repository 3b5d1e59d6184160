import { z } from 'zod';
import { probeArguments, type Clip, type Container } from './arguments';
import { ProgramFailed, run } from './run';

/** The clip itself is at fault, so trying again cannot help. The message is for the person who sent it. */
export class UnusableClip extends Error {}

/** By the type that a file's bytes show. */
export const CONTAINERS: Partial<Record<string, Container>> = {
  'video/mp4': 'mov',
  'video/quicktime': 'mov',
  'video/x-m4v': 'mov',
  'video/3gpp': 'mov',
  'video/webm': 'matroska',
  'video/matroska': 'matroska',
};

const VIDEO_CODECS = new Set(['h264', 'hevc', 'vp8', 'vp9', 'av1', 'mpeg4', 'prores']);
// An iPhone's spatial sound track is not among these; the same file has an AAC track too.
const AUDIO_CODECS = /^(aac|opus|vorbis|mp3|alac|flac|e?ac3|amr_[nw]b|pcm_\w+)$/;
const HDR_TRANSFERS = new Set(['smpte2084', 'arib-std-b67']);
const MAX_SIDE = 4096;
/** A recorder told to stop at the limit runs a little over. */
const GRACE_SECONDS = 5;
const CUT_SHORT = 'This video is damaged or was cut short. Record or export it again.';

const seconds = z.coerce.number().optional();
const Report = z.object({
  format: z.object({ start_time: seconds, duration: seconds }),
  streams: z.array(
    z.object({
      index: z.number(),
      codec_type: z.string().optional(),
      codec_name: z.string().default(''),
      width: z.number().default(0),
      height: z.number().default(0),
      color_transfer: z.string().default(''),
      disposition: z.object({ attached_pic: z.number() }),
      side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
    }),
  ),
  packets: z
    .array(
      z.object({ stream_index: z.number(), pts_time: seconds, duration_time: seconds, flags: z.string() }),
    )
    .default([]),
});
type Report = z.infer<typeof Report>;

async function readReport(path: string, container: Container, maxSeconds: number, signal?: AbortSignal) {
  const args = probeArguments(path, container, Math.ceil(maxSeconds) + 2 * GRACE_SECONDS);
  const { stdout, stderr } = await run('ffprobe', args, { timeoutMs: 90_000, signal, awaited: true }).catch(
    (error) => {
      throw error instanceof ProgramFailed ? new UnusableClip(CUT_SHORT, { cause: error }) : error;
    },
  );
  if (/partial file|ended prematurely/i.test(stderr)) throw new UnusableClip(CUT_SHORT);
  return Report.parse(JSON.parse(stdout));
}

/** When a stream's last packet ends. Packets that a trim in the phone's gallery hides are flagged D. */
function endOf({ packets, format }: Report, stream: number | undefined): number {
  const start = format.start_time ?? 0;
  return packets
    .filter(({ stream_index, flags }) => stream_index === stream && !flags.includes('D'))
    .reduce((end, { pts_time = 0, duration_time = 0 }) => Math.max(end, pts_time + duration_time - start), 0);
}

const describeLength = (total: number) => (total % 60 ? `${total} seconds` : `${total / 60} minutes`);

/** Reads a clip's packets without decoding them, and refuses it if it cannot be processed. */
export async function probeClip(
  path: string,
  container: Container,
  { maxSeconds, signal }: { maxSeconds: number; signal?: AbortSignal | undefined },
): Promise<Clip> {
  const report = await readReport(path, container, maxSeconds, signal);
  const video = report.streams.find((s) => s.codec_type === 'video' && !s.disposition.attached_pic);
  const audio = report.streams.find((s) => s.codec_type === 'audio' && AUDIO_CODECS.test(s.codec_name));
  if (!video) throw new UnusableClip('This file has no picture. Choose a video.');
  if (!VIDEO_CODECS.has(video.codec_name)) {
    throw new UnusableClip('This video is in a format that cannot be used. Export it as H.264 or HEVC.');
  }
  if (Math.max(video.width, video.height) > MAX_SIDE) {
    throw new UnusableClip('This video is larger than 4K. Export it at a lower resolution.');
  }

  const pictureEnd = endOf(report, video.index);
  const length = Math.max(pictureEnd, endOf(report, audio?.index));
  if (length > maxSeconds + GRACE_SECONDS) {
    throw new UnusableClip(`This video is longer than ${describeLength(maxSeconds)}. Make a shorter one.`);
  }
  const { duration = 0, start_time = 0 } = report.format;
  if (pictureEnd === 0 || length < duration - Math.max(start_time, 0) - 2) throw new UnusableClip(CUT_SHORT);

  const turned = video.side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  const [width, height] = turned ? [video.height, video.width] : [video.width, video.height];
  return {
    path,
    container,
    videoStream: video.index,
    audioStream: audio && endOf(report, audio.index) > 0 ? audio.index : undefined,
    seconds: length,
    orientation: height > width ? 'portrait' : 'landscape',
    hdr: HDR_TRANSFERS.has(video.color_transfer),
  };
}

/** ffmpeg can succeed and still write a picture and a sound of quite different lengths. */
export async function checkLength(
  path: string,
  expectedSeconds: number,
  signal?: AbortSignal,
): Promise<void> {
  const report = await readReport(path, 'mov', expectedSeconds, signal);
  const ends = [endOf(report, 0), endOf(report, 1)];
  if (ends.some((end) => Math.abs(end - expectedSeconds) > 0.25)) {
    throw new Error(`Expected ${expectedSeconds} s of picture and sound, but got ${ends.join(' s and ')} s.`);
  }
}
