import { availableParallelism, constants, setPriority } from 'node:os';
import { buildServer, buildWeb, exportPhoneBundles } from './lib/builds.ts';
import { startPhases } from './lib/phases.ts';
import { browsers, ensurePrograms, serverPrograms } from './lib/programs.ts';
import { capture } from './lib/project.ts';
import { browserTests, conclude, screenTests, unitTests } from './lib/suites.ts';

const cores = availableParallelism();
const share = (parts: number) => Math.ceil(cores / parts);

/** Nothing waits for these and nothing in them times out, so they take whatever time the tests leave idle. */
function inSpareTime(script: string) {
  const running = capture`npm run --silent ${script}`;
  if (running.pid) setPriority(running.pid, constants.priority.PRIORITY_LOW);
  return running;
}

await ensurePrograms([...browsers, ...serverPrograms]);
// Compilers make many short-lived objects, and Node's default space for them is small.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const { check, suite, summary } = startPhases();
const spare = [check('Lint', () => inSpareTime('lint')), check('Types', () => inSpareTime('types'))];
await check('Server build', buildServer);
// Each worker has to load and warm up its tools, so a few for each phase, side by side, waste the least.
const [webBuilt] = await Promise.all([
  check('Web build', () => buildWeb(share(4))),
  check('iOS and Android bundles', exportPhoneBundles),
  suite('Unit and server tests', () => unitTests([`--maxWorkers=${share(2)}`], { run: capture })),
  suite('Screen tests', () => screenTests([`--maxWorkers=${share(2)}`], { run: capture })),
]);
if (webBuilt) {
  await suite('Browser tests', () => browserTests([`--workers=${cores}`, '--grep-invert=voice.spec']));
  // The microphone plays in real time and breaks up on a busy machine, so these run alone.
  await suite('Voice in the browser', () => browserTests(['voice.spec']));
}
await Promise.all(spare);
conclude(...summary());
