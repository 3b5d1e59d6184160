import type { Tally } from './suites.ts';

/** Times the phases of a run, which may overlap. One that fails does not stop the others. */
export function startPhases() {
  const origin = performance.now();
  const elapsed = () => Math.round((performance.now() - origin) / 1000);
  const finished: { line: string; tally: Tally }[] = [];

  /** Returns whether it passed. */
  async function suite(name: string, run: () => Promise<Tally>): Promise<boolean> {
    const start = elapsed();
    console.log(`started ${name}`);
    const tally = await run().catch((error: unknown) => {
      console.log(error instanceof Error ? error.message : error);
      return { passed: 0, failed: 1 };
    });
    const time = `${String(elapsed() - start).padStart(4)} s  (from ${start} s to ${elapsed()} s)`;
    const line = `${tally.failed > 0 ? 'FAILED ' : 'ok     '} ${name.padEnd(24)}${time}`;
    console.log(line);
    finished.push({ line, tally });
    return tally.failed === 0;
  }

  return {
    suite,
    /** A phase that has no tests to count, and fails by throwing. */
    check: (name: string, run: () => Promise<unknown>) =>
      suite(name, () => run().then(() => ({ passed: 0, failed: 0 }))),
    /** Prints each phase's time, and returns their counts. */
    summary(): Tally[] {
      console.log(`\n── Phases, ${elapsed()} s in all\n${finished.map(({ line }) => line).join('\n')}`);
      return finished.map(({ tally }) => tally);
    },
  };
}
