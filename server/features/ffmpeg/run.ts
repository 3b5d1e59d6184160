import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';

interface RunLimits {
  timeoutMs: number;
  signal?: AbortSignal | undefined;
  /** It is quick and an upload may be waiting for it, so it must not starve on a busy machine. */
  awaited?: boolean;
}

/** The program ran and turned its input down, as opposed to being absent, too slow or stopped. */
export class ProgramFailed extends Error {}

export class ProgramTimedOut extends Error {}

/** Runs ffmpeg or ffprobe, with no shell, on whatever processor time the rest of the server leaves. */
export function run(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  { timeoutMs, signal, awaited }: RunLimits,
): Promise<{ stdout: string; stderr: string }> {
  return new Promise((resolve, reject) => {
    const options = { timeout: timeoutMs, killSignal: 'SIGKILL', maxBuffer: 32 * 2 ** 20, signal } as const;
    const child = execFile(program, args, options, (error, stdout, stderr) => {
      // A full disk says nothing about the clip, and ffmpeg may report it and still exit with 0.
      if (stderr.includes('No space left on device'))
        reject(new Error(`${program}: No space left on device`));
      else if (!error) resolve({ stdout, stderr });
      else if (typeof error.code === 'number')
        reject(new ProgramFailed(`${program}: ${stderr.slice(-2000)}`));
      else if (error.killed)
        reject(new ProgramTimedOut(`${program} was stopped after ${timeoutMs / 1000} s.`));
      else reject(error);
    });
    child.stdin?.end();
    try {
      if (child.pid && !awaited) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    } catch {
      // It has already exited, and the callback says how.
    }
  });
}
