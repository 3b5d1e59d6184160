/** ffmpeg's command lines, as pure functions of what is known about a clip. */

export type Container = 'mov' | 'matroska';
export type Orientation = 'landscape' | 'portrait';

export interface Clip {
  path: string;
  container: Container;
  videoStream: number;
  audioStream: number | undefined;
  /** Measured from the packets, since a browser's WebM declares none. */
  seconds: number;
  /** As it is shown, after rotation. */
  orientation: Orientation;
  hdr: boolean;
}

const FRAME_RATE = 30;
const CANVAS = {
  landscape: { width: 1280, height: 720 },
  portrait: { width: 720, height: 1280 },
} as const;

const QUIET = ['-hide_banner', '-loglevel', 'error'];
const FFMPEG = [...QUIET, '-nostdin', '-y'];
const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];

/**
 * Every segment is encoded with exactly these settings. With `stitchable`, they give one parameter set
 * whatever the source, so that segments join by stream copy into a track that any phone plays.
 * The fastest preset gets back the tools that save most bits for least time. Without B-frames a segment
 * starts at time zero, so joins are exact.
 */
export const SEGMENT_ENCODING = [
  ['-c:v', 'libx264', '-preset', 'ultrafast', '-profile:v', 'high', '-level:v', '3.1', '-threads', '2'],
  ['-crf', '29', '-maxrate', '2000k', '-bufsize', '4000k', '-g', '120'],
  [
    '-x264-params',
    'stitchable=1:cabac=1:deblock=0,0:8x8dct=1:aq-mode=1:mbtree=1:rc-lookahead=10:chromaloc=0',
  ],
  ['-color_primaries', 'bt709', '-color_trc', 'bt709', '-colorspace', 'bt709', '-color_range', 'tv'],
  ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '80k', '-ar', '48000', '-ac', '1'],
  ['-video_track_timescale', '30000'],
].flat();

/** Naming the container and protocol stops a playlist posing as a video from making ffmpeg open anything else. */
const input = (path: string, container: Container) => [
  '-protocol_whitelist',
  'file',
  '-f',
  container,
  '-i',
  `file:${path}`,
];

export function probeArguments(path: string, container: Container, readSeconds: number): string[] {
  const entries = [
    'format=start_time,duration',
    'stream=index,codec_type,codec_name,width,height,color_transfer',
    'stream_disposition=attached_pic',
    'stream_side_data=rotation',
    'packet=stream_index,pts_time,duration_time,flags',
  ];
  return [
    ...QUIET,
    ...input(path, container),
    ...['-read_intervals', `%+${readSeconds}`, '-show_entries', entries.join(':'), '-of', 'json=compact=1'],
  ];
}

const HDR_TO_SDR = [
  // Some editors tag the transfer alone. HDR from a phone is always BT.2020.
  'setparams=color_primaries=bt2020:colorspace=bt2020nc',
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

function pictureFilters({ hdr }: Clip, orientation: Orientation, toneMaps: boolean): string {
  const { width, height } = CANVAS[orientation];
  const fit = `scale=w='min(${width},2*round(${height}*dar/2))':h='min(${height},2*round(${width}/dar/2))'`;
  return [
    `fps=${FRAME_RATE}:start_time=0`,
    // Tone mapping is costly per pixel, so it follows the scaling.
    ...(hdr && toneMaps ? [fit, ...HDR_TO_SDR] : [`${fit}:out_color_matrix=bt709:out_range=tv`]),
    'format=yuv420p',
    `pad=${width}:${height}:-1:-1`,
    'setsar=1',
    'setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709',
    'tpad=stop=-1:stop_mode=clone',
  ].join(',');
}

/** The length of a clip's segment: a whole number of frames. */
export const segmentSeconds = ({ seconds }: Clip) =>
  Math.max(1, Math.round(seconds * FRAME_RATE)) / FRAME_RATE;

/** Picture and sound are both padded without end and cut at one length, so they stay in step across joins. */
export function segmentArguments(
  clip: Clip,
  output: string,
  { orientation, toneMaps }: { orientation: Orientation; toneMaps: boolean },
): string[] {
  const sound =
    clip.audioStream === undefined
      ? ['-filter_complex', 'anullsrc=r=48000:cl=mono[silence]', '-map', '[silence]']
      : ['-map', `0:${clip.audioStream}`, '-af', 'aresample=48000:async=1:first_pts=0,apad'];
  return [
    ...FFMPEG,
    ...['-max_error_rate', '0.2', '-filter_threads', '1', '-threads', '2'],
    ...input(clip.path, clip.container),
    ...['-map', `0:${clip.videoStream}`, '-vf', pictureFilters(clip, orientation, toneMaps)],
    ...sound,
    ...['-t', (segmentSeconds(clip) - 0.001).toFixed(3)],
    ...SEGMENT_ENCODING,
    ...NO_METADATA,
    ...['-movflags', '+faststart', '-f', 'mp4', `file:${output}`],
  ];
}

/** `playlist` is written by us, and names only segments that we encoded, in its own folder. */
export function joinArguments(playlist: string, output: string): string[] {
  return [
    ...FFMPEG,
    ...['-protocol_whitelist', 'file', '-f', 'concat', '-auto_convert', '0', '-i', `file:${playlist}`],
    ...['-c', 'copy', '-video_track_timescale', '30000', ...NO_METADATA],
    ...['-movflags', '+faststart', '-f', 'mp4', `file:${output}`],
  ];
}

export function posterArguments(segment: string, atSeconds: number, output: string): string[] {
  return [
    ...FFMPEG,
    ...['-ss', atSeconds.toFixed(3), ...input(segment, 'mov')],
    ...['-frames:v', '1', '-vf', 'scale=out_color_matrix=bt601:out_range=pc', '-q:v', '5'],
    ...['-c:v', 'mjpeg', '-f', 'mjpeg', `file:${output}`],
  ];
}
