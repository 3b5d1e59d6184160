import { run } from './run';

export type VideoTools =
  { available: true; version: string; toneMaps: boolean } | { available: false; reason: string };

const ask = async (program: 'ffmpeg' | 'ffprobe', question: string) =>
  (await run(program, ['-hide_banner', question], { timeoutMs: 60_000, awaited: true })).stdout;

export async function findVideoTools(): Promise<VideoTools> {
  try {
    const [version, encoders, filters] = await Promise.all([
      ask('ffprobe', '-version'),
      ask('ffmpeg', '-encoders'),
      ask('ffmpeg', '-filters'),
    ]);
    if (!encoders.includes(' libx264 ')) {
      return { available: false, reason: 'The ffmpeg on the server was built without libx264.' };
    }
    return { available: true, version: version.split(' ')[2] ?? '', toneMaps: filters.includes(' zscale ') };
  } catch {
    return { available: false, reason: 'ffmpeg is not installed on the server.' };
  }
}
