import { buildAll } from './lib/builds.ts';
import { runBuiltProgram } from './lib/foreground.ts';

await buildAll();
const { exitCode } = await runBuiltProgram(['demo', ...process.argv.slice(2)]);
process.exitCode = exitCode ?? 1;
