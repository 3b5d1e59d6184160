import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { buildAll, exportPhoneBundles } from './lib/builds.ts';
import { chromium, ensurePrograms, serverPrograms } from './lib/programs.ts';
import { capture } from './lib/project.ts';
import { browserTests, conclude, screenTests, unitTests } from './lib/suites.ts';

// Each of these keeps about one core busy, so they run side by side, the longest first.
const checks: Record<string, () => Promise<unknown>> = {
  'iOS and Android bundles': exportPhoneBundles,
  'Server and web builds': buildAll,
  Lint: () => capture`npm run --silent lint`,
  Types: () => capture`npm run --silent types`,
};

async function passes([name, check]: [string, () => Promise<unknown>]): Promise<boolean> {
  const started = performance.now();
  try {
    await check();
    console.log(`ok      ${name} (${Math.round((performance.now() - started) / 1000)} s)`);
    return true;
  } catch (error) {
    console.log(`FAILED  ${name}\n${error instanceof Error ? error.message : error}`);
    return false;
  }
}

await ensurePrograms([chromium, ...serverPrograms]);
console.log('── Checks');
const limit = pLimit(availableParallelism());
const results = await Promise.all(Object.entries(checks).map((check) => limit(passes, check)));
const failedChecks = Object.keys(checks).filter((_, index) => !results[index]);

// Each runner uses every core, so they take turns.
const tallies = [
  await unitTests(),
  await screenTests(),
  await browserTests([`--workers=${availableParallelism()}`, '--grep-invert=voice.spec']),
  // The microphone plays in real time and breaks up on a busy machine, so these run alone.
  await browserTests(['voice.spec']),
];
if (failedChecks.length > 0) console.log(`\nFailed above: ${failedChecks.join(', ')}`);
conclude({ passed: 0, failed: failedChecks.length }, ...tallies);
