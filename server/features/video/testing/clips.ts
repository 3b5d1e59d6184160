import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';

const exec = promisify(execFile);

export const ffmpeg = async (...args: string[]) =>
  (await exec('ffmpeg', ['-v', 'error', '-y', ...args], { encoding: 'buffer', maxBuffer: 2 ** 26 })).stdout;

export const H264 = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];

/** A clip of one colour. `filters` draws on it, and `encoding` holds ffmpeg's output options. */
export async function makeClip(
  folder: string,
  {
    colour = 'lime',
    size = '128x72',
    seconds = 0.4,
    sound = true,
    filters = 'null',
    encoding = H264,
    extension = 'mp4',
  } = {},
): Promise<string> {
  const path = join(folder, `${randomUUID()}.${extension}`);
  await ffmpeg(
    ...['-f', 'lavfi', '-i', `color=${colour}:s=${size}:r=25:d=${seconds},${filters}`],
    ...(sound ? ['-f', 'lavfi', '-i', `sine=r=48000:d=${seconds}`] : []),
    ...encoding,
    path,
  );
  return path;
}

/** As a phone held upright saves it: on its side, with a note to turn it. Shown upright, it is white above lime. */
export async function makePortraitClip(folder: string, seconds = 0.4): Promise<string> {
  const onItsSide = await makeClip(folder, { seconds, filters: 'drawbox=x=iw/2:w=iw/2:c=white:t=fill' });
  const path = join(folder, `${randomUUID()}.mov`);
  await ffmpeg('-display_rotation', '90', '-i', onItsSide, '-c', 'copy', path).catch(() =>
    // Before version 6, ffmpeg took the rotation as metadata.
    ffmpeg('-i', onItsSide, '-c', 'copy', '-metadata:s:v', 'rotate=90', path),
  );
  return path;
}

const COLOURS = { '000': 'black', '100': 'red', '010': 'lime', '001': 'blue', '111': 'white' };

/** Names the colours just above and below the middle of every frame, and lists each change: "red", "white/lime". */
export async function scenesOf(path: string): Promise<string[]> {
  const sample = 'crop=iw/8:ih/5,scale=2:8:flags=neighbor,format=rgb24';
  const pixels = await ffmpeg('-noautorotate', '-i', path, '-vf', sample, '-f', 'rawvideo', '-');
  const colourAt = (offset: number) => {
    const bits = [...pixels.subarray(offset, offset + 3)].map((level) => Number(level > 127)).join('');
    return Object.entries(COLOURS).find(([key]) => key === bits)?.[1] ?? bits;
  };
  const scenes: string[] = [];
  for (let frame = 0; frame < pixels.length; frame += 48) {
    const scene = [...new Set([colourAt(frame), colourAt(frame + 45)])].join('/');
    if (scene !== scenes.at(-1)) scenes.push(scene);
  }
  return scenes;
}

export async function describeVideo(path: string) {
  const args = [
    '-v',
    'error',
    '-show_streams',
    '-show_format',
    '-show_data_hash',
    'md5',
    '-of',
    'json',
    path,
  ];
  const { streams, format } = JSON.parse((await exec('ffprobe', args)).stdout);
  return { video: streams[0], audio: streams[1], seconds: Number(format.duration), tags: format.tags };
}
