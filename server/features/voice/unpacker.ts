/** Turns a recording into samples. ffmpeg takes four times as long to start as to do that, so one is started ahead. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Refusal } from '@workshop/core/api/answer';
import { MAX_RECORDING_SECONDS } from '@workshop/core/api/voice';
import { flags, RATE, TIME_LIMIT_MS } from './tools';

const ARGUMENTS = [
  ...flags({
    v: 'error',
    // Playlists and other containers that name further files are not opened.
    format_whitelist: 'mov,matroska,ogg,wav',
    protocol_whitelist: 'cache,pipe',
    // A phone writes an M4A's index last, and the cache lets ffmpeg go back from it.
    read_ahead_limit: -1,
    i: 'cache:pipe:0',
  }),
  ...flags({ map: '0:a:0', t: MAX_RECORDING_SECONDS + 1, ac: 1, ar: RATE, f: 's16le' }),
  'pipe:1',
];

function startFfmpeg() {
  const running = promisify(execFile)('ffmpeg', ARGUMENTS, { encoding: 'buffer' });
  // It stops reading what it cannot use, and says why when it ends.
  running.child.stdin?.on('error', () => undefined);
  return running;
}

export function createUnpacker() {
  let spare: ReturnType<typeof startFfmpeg> | undefined;
  let closed = false;

  return {
    /** Call when a command is likely to come. */
    standBy() {
      if (spare || closed) return;
      const started = (spare = startFfmpeg());
      started.catch(() => spare === started && (spare = undefined));
    },

    async samplesOf(recording: Buffer): Promise<Int16Array> {
      const running = spare ?? startFfmpeg();
      spare = undefined;
      const limit = setTimeout(() => running.child.kill('SIGKILL'), TIME_LIMIT_MS);
      running.child.stdin?.end(recording);
      try {
        return new Int16Array(new Uint8Array((await running).stdout).buffer);
      } catch (error) {
        if (typeof (error as { code?: unknown }).code !== 'number') throw error;
        throw new Refusal(422, 'unreadable', 'That recording could not be read. Send M4A, WebM, Ogg or WAV.');
      } finally {
        clearTimeout(limit);
      }
    },

    close() {
      closed = true;
      spare?.child.kill('SIGKILL');
    },
  };
}
