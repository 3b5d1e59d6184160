import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_SECONDS } from '@workshop/core/media/limits';
import { fileTypeFromFile } from 'file-type';
import type { Services } from '../../platform/services';
import { MissingFileError } from '../../platform/storage';
import type { MediaRow } from '../../platform/tables/media';
import { keyOf, type FilePart } from '../media/files';
import type { Clip, Orientation } from '../ffmpeg/arguments';
import {
  drawPoster,
  encoderFingerprint,
  encodeSegment,
  joinSegments,
  type Encoder,
  type Segment,
} from '../ffmpeg/pipeline';
import { checkLength, CONTAINERS, probeClip } from '../ffmpeg/probe';

interface Studio {
  services: Services;
  encoder: Encoder;
  folder: string;
}

async function download({ services, folder }: Studio, row: MediaRow, part: FilePart): Promise<string> {
  const path = join(folder, `${row.kind}-${part}`);
  await pipeline(await services.storage.read(keyOf(row, part)), createWriteStream(path));
  return path;
}

async function openSource(studio: Studio, row: MediaRow): Promise<Clip> {
  const path = await download(studio, row, 'source');
  // The record's type is the finished video's once it is ready, so the bytes are asked again.
  const container = CONTAINERS[(await fileTypeFromFile(path))?.mime ?? ''] ?? 'mov';
  return probeClip(path, container, { maxSeconds: MAX_SECONDS.video, signal: studio.encoder.signal });
}

/** An intro or outro, ready to join. It is encoded once for each orientation, and again after an ffmpeg upgrade. */
async function brandingSegment(studio: Studio, row: MediaRow, orientation: Orientation): Promise<Segment> {
  const { services, encoder, folder } = studio;
  const part = `segment-${orientation}-${encoderFingerprint(encoder)}` as const;
  if (row.durationSeconds !== null) {
    try {
      return { path: await download(studio, row, part), seconds: row.durationSeconds };
    } catch (error) {
      if (!(error instanceof MissingFileError)) throw error;
    }
  }
  const output = join(folder, `${row.kind}-${part}`);
  const segment = await encodeSegment(await openSource(studio, row), orientation, output, encoder);
  await checkLength(segment.path, segment.seconds, encoder.signal);
  await services.storage.put(keyOf(row, part), segment.path);
  return segment;
}

async function publish(
  { services, encoder, folder }: Studio,
  row: MediaRow,
  video: Segment,
  posterFrom: Segment,
) {
  const poster = join(folder, 'poster');
  await drawPoster(posterFrom, poster, encoder);
  await services.storage.put(keyOf(row, 'file'), video.path);
  await services.storage.put(keyOf(row, 'preview'), poster);
  return { mime: 'video/mp4', sizeBytes: (await stat(video.path)).size, durationSeconds: video.seconds };
}

export async function renderBranding(studio: Studio, row: MediaRow) {
  const landscape = await brandingSegment(studio, row, 'landscape');
  await brandingSegment(studio, row, 'portrait');
  return publish(studio, row, landscape, landscape);
}

/** The recording sets the shape of the whole video, so that one made upright fills the customer's phone. */
export async function renderRecording(studio: Studio, row: MediaRow) {
  const { services, encoder, folder } = studio;
  const clip = await openSource(studio, row);
  const branding = await services.db
    .selectFrom('media')
    .selectAll()
    .where('jobId', 'is', null)
    .where('dealershipId', '=', row.dealershipId)
    .where('processing', '!=', 'failed')
    // A replacement that is still `processing` comes before the `ready` clip that it will replace.
    .orderBy('processing')
    .execute();
  const segmentsOf = (kind: 'intro' | 'outro') =>
    Promise.all(
      branding
        .filter((each) => each.kind === kind)
        .slice(0, 1)
        .map((each) => brandingSegment(studio, each, clip.orientation)),
    );

  const [intro, outro] = [await segmentsOf('intro'), await segmentsOf('outro')];
  const recording = await encodeSegment(clip, clip.orientation, join(folder, 'recording'), encoder);
  const joined = await joinSegments([...intro, recording, ...outro], join(folder, 'joined'), encoder);
  return publish(studio, row, joined, recording);
}
