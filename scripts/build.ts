import { buildAll } from './lib/builds.ts';

await buildAll();
