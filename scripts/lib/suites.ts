import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Options } from 'execa';
import { inProject, show } from './project.ts';

export interface Tally {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number };
}

interface Outcome {
  failed: boolean;
  all?: unknown;
}

interface RunOptions {
  /** `capture` prints the output in one piece at the end, for runners that share the terminal. */
  run?: (program: string, args: string[], options: Options) => Promise<Outcome>;
  env?: Record<string, string>;
}

const fromJest = (report: JestReport): Tally => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

/** Runs a test runner and counts from its JSON report. A runner that fails counts at least one failure. */
async function runSuite<Report>(
  run: (reportFile: string) => Promise<Outcome>,
  count: (report: Report) => Tally,
): Promise<Tally> {
  const folder = await mkdtemp(path.join(tmpdir(), 'workshop-report-'));
  const reportFile = path.join(folder, 'report.json');
  const outcome = await run(reportFile);
  if (outcome.all) console.log(outcome.all);
  const { passed, failed } = await readFile(reportFile, 'utf8').then(
    (report) => count(JSON.parse(report)),
    () => ({ passed: 0, failed: 0 }),
  );
  await rm(folder, { recursive: true });
  return { passed, failed: Math.max(failed, Number(outcome.failed)) };
}

export const unitTests = (args: string[], { run = show, env }: RunOptions = {}) =>
  runSuite(
    (report) =>
      run(
        'vitest',
        ['run', '--reporter=default', '--reporter=json', `--outputFile.json=${report}`, ...args],
        {
          env,
          reject: false,
        },
      ),
    fromJest,
  );

export const screenTests = (args: string[], { run = show }: RunOptions = {}) =>
  runSuite(
    (report) =>
      run('jest', ['--json', `--outputFile=${report}`, ...args], { cwd: inProject('mobile'), reject: false }),
    fromJest,
  );

export const browserTests = (args: string[]) =>
  runSuite(
    (report) =>
      show('playwright', ['test', '--reporter=list,json', ...args], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
        reject: false,
      }),
    ({ stats }: PlaywrightReport) => ({ passed: stats.expected, failed: stats.unexpected }),
  );

/** Prints the closing line and sets the exit code. */
export function conclude(...tallies: Tally[]): void {
  const total = (key: keyof Tally) => tallies.reduce((sum, tally) => sum + tally[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  if (total('failed') > 0) process.exitCode = 1;
}
