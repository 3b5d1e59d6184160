import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { describeVideo, ffmpeg, H264, makeClip, makePortraitClip, scenesOf } from '../video/testing/clips';
import { drawPoster, encodeSegment, joinSegments } from './pipeline';
import { checkLength, probeClip, UnusableClip } from './probe';
import { run } from './run';
import { findVideoTools } from './tools';

const folder = await mkdtemp(join(tmpdir(), "it's a clip-"));
afterAll(() => rm(folder, { recursive: true }));
const encoder = await findVideoTools();
const fresh = (extension = 'mp4') => join(folder, `${randomUUID()}.${extension}`);
const probe = (path, maxSeconds = 180) =>
  probeClip(path, path.endsWith('webm') ? 'matroska' : 'mov', { maxSeconds });

async function segmentOf(path) {
  const clip = await probe(path);
  return encodeSegment(clip, clip.orientation, fresh(), encoder);
}

const LIVE_WEBM = { extension: 'webm', encoding: ['-c:v', 'libvpx', '-c:a', 'libopus', '-live', '1'] };
const hevc = (...options) => [
  '-c:v',
  'libx265',
  '-preset',
  'ultrafast',
  '-x265-params',
  'log-level=none',
  ...options,
];
const intro = await segmentOf(await makeClip(folder, { colour: 'red' }));
const reference = await describeVideo(intro.path);

describe.concurrent('a segment', () => {
  test.each([
    [
      'silent full-range HEVC in MOV',
      { extension: 'mov', sound: false, encoding: hevc('-pix_fmt', 'yuvj420p') },
    ],
    [
      '10-bit HDR HEVC',
      {
        filters:
          'format=gbrp,zscale=tin=bt709:pin=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le',
        encoding: hevc('-color_trc', 'arib-std-b67', '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'),
      },
    ],
    [
      'HDR that names only its transfer',
      { filters: 'format=yuv420p10le', encoding: hevc('-color_trc', 'smpte2084') },
    ],
    ['WebM with no duration', LIVE_WEBM],
    [
      '4:3 at a variable rate',
      { size: '96x72', filters: "select='not(between(n,2,6))'", encoding: [...H264, '-fps_mode', 'vfr'] },
    ],
  ])('is made from %s, in the format that joins', async (_name, options) => {
    const { path } = await segmentOf(await makeClip(folder, options));
    const { video, audio, seconds } = await describeVideo(path);
    expect(video).toMatchObject({
      codec_name: 'h264',
      width: 1280,
      height: 720,
      pix_fmt: 'yuv420p',
      avg_frame_rate: '30/1',
    });
    expect([video.extradata_hash, audio.extradata_hash]).toEqual([
      reference.video.extradata_hash,
      reference.audio.extradata_hash,
    ]);
    expect(Math.abs(seconds - 0.4)).toBeLessThan(0.07);

    // Without tone mapping, HDR's green comes out washed out.
    const [red, green, blue] = await ffmpeg(
      '-i',
      path,
      '-vf',
      'crop=16:16,format=rgb24',
      '-frames:v',
      '1',
      '-f',
      'rawvideo',
      '-',
    );
    expect(green).toBeGreaterThan(200);
    expect(Math.max(red, blue)).toBeLessThan(50);
  });

  test('stands a portrait clip upright, and so does its poster', async () => {
    const segment = await segmentOf(await makePortraitClip(folder));
    const { video } = await describeVideo(segment.path);
    expect(video).toMatchObject({ width: 720, height: 1280 });
    expect(video.side_data_list?.[0]?.rotation ?? 0).toBe(0);
    expect(await scenesOf(segment.path)).toEqual(['white/lime']);

    const poster = fresh('jpg');
    await drawPoster(segment, poster, encoder);
    expect(await sharp(poster).metadata()).toMatchObject({ format: 'jpeg', width: 720, height: 1280 });
  });
});

test('joins segments in order, with the index first and no location', async () => {
  const located = await makeClip(folder, { encoding: [...H264, '-metadata', 'location=+51.5-000.1/'] });
  const joined = await joinSegments([intro, await segmentOf(located), intro], fresh(), encoder);
  expect(await scenesOf(joined.path)).toEqual(['red', 'lime', 'red']);
  const { seconds, audio, tags } = await describeVideo(joined.path);
  expect(seconds).toBeCloseTo(1.2, 1);
  expect(audio.codec_name).toBe('aac');
  expect(tags.location).toBeUndefined();
  const bytes = await readFile(joined.path);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test('notices an output of the wrong length', async () => {
  await expect(checkLength(intro.path, 2)).rejects.toThrow('Expected 2 s');
});

describe.concurrent('a clip is refused', () => {
  test.each([
    ['an MP4 with its index last', {}],
    ['an MP4 with its index first', { encoding: [...H264, '-movflags', '+faststart'] }],
    ['a WebM with no duration', LIVE_WEBM],
  ])('when %s is cut short', async (_name, options) => {
    const path = await makeClip(folder, { seconds: 1, filters: 'noise=alls=40:allf=t', ...options });
    const bytes = await readFile(path);
    await writeFile(path, bytes.subarray(0, Math.floor(bytes.length * 0.7)));
    await expect(probe(path)).rejects.toThrow('cut short');
  });

  test('when it is too long, though it declares no duration', async () => {
    const path = await makeClip(folder, { ...LIVE_WEBM, size: '16x16', sound: false, seconds: 30 });
    await expect(probe(path, 15)).rejects.toThrow('longer than 15 seconds');
  });

  test('when it is sound alone', async () => {
    await expect(probe(await makeClip(folder, { encoding: ['-vn'] }))).rejects.toThrow('no picture');
  });

  test('when it is a playlist that names another file', async () => {
    const path = fresh();
    await writeFile(path, `ffconcat version 1.0\nfile ${intro.path.split('/').at(-1)}\n`);
    await expect(probe(path)).rejects.toThrow(UnusableClip);
  });
});

test('stops ffmpeg at the time limit', async () => {
  const endless = ['-re', '-f', 'lavfi', '-i', 'nullsrc=s=16x16', '-f', 'null', '-'];
  await expect(run('ffmpeg', endless, { timeoutMs: 100 })).rejects.toThrow('stopped after 0.1 s');
});
