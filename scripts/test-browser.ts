import { buildAll } from './lib/builds.ts';
import { browsers, ensurePrograms } from './lib/programs.ts';
import { browserTests, conclude } from './lib/suites.ts';

await ensurePrograms(browsers);
await buildAll();
conclude(await browserTests(process.argv.slice(2)));
