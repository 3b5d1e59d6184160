import { buildAll } from './lib/builds.ts';
import { chromium, ensurePrograms } from './lib/programs.ts';
import { browserTests, conclude } from './lib/suites.ts';

await ensurePrograms([chromium]);
await buildAll();
conclude(await browserTests(process.argv.slice(2)));
