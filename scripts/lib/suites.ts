import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { inProject, show } from './project.ts';

interface Tally {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number };
}

const workers = String(availableParallelism());
const fromJest = (report: JestReport): Tally => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

/** Runs a test runner on this terminal and counts from its JSON report. A runner that fails counts at least one failure. */
async function runSuite<Report>(
  name: string,
  run: (reportFile: string) => Promise<{ failed: boolean }>,
  count: (report: Report) => Tally,
): Promise<Tally> {
  console.log(`\n── ${name}`);
  const reportFile = inProject('node_modules/.cache/reports', `${name}.json`);
  await mkdir(path.dirname(reportFile), { recursive: true });
  await rm(reportFile, { force: true });
  const outcome = await run(reportFile);
  const { passed, failed } = existsSync(reportFile)
    ? count(JSON.parse(await readFile(reportFile, 'utf8')))
    : { passed: 0, failed: 0 };
  return { passed, failed: Math.max(failed, Number(outcome.failed)) };
}

export const unitTests = (args: string[] = [], env: Record<string, string> = {}) =>
  runSuite(
    'Unit and server tests',
    (report) =>
      show(
        'vitest',
        ['run', '--reporter=default', '--reporter=json', `--outputFile.json=${report}`, ...args],
        {
          env: { VITEST_MAX_WORKERS: process.env.VITEST_MAX_WORKERS ?? workers, ...env },
          reject: false,
        },
      ),
    fromJest,
  );

export const screenTests = () =>
  runSuite(
    'Screen tests',
    (report) =>
      show('jest', [`--maxWorkers=${workers}`, '--json', `--outputFile=${report}`], {
        cwd: inProject('mobile'),
        reject: false,
      }),
    fromJest,
  );

export const browserTests = (args: string[]) =>
  runSuite(
    'Browser tests',
    (report) =>
      show('playwright', ['test', '--reporter=list,json', ...args], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
        reject: false,
      }),
    ({ stats }: PlaywrightReport) => ({ passed: stats.expected + stats.flaky, failed: stats.unexpected }),
  );

/** Prints the closing line and sets the exit code. */
export function conclude(...tallies: Tally[]): void {
  const total = (key: keyof Tally) => tallies.reduce((sum, tally) => sum + tally[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  if (total('failed') > 0) process.exitCode = 1;
}
