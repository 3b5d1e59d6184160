// Installs the program outside the checkout, from a packed file and from a git URL, and does the main job with each.
import assert from 'node:assert/strict';
import { mkdir, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import manifest from '../package.json' with { type: 'json' };
import { proveMainJob } from './lib/main-job.ts';
import { chromium, ensurePrograms } from './lib/programs.ts';
import { root, SetupError } from './lib/project.ts';
import { startServerProcess } from './lib/server-process.ts';
import { conclude } from './lib/suites.ts';

const scratch = await mkdtemp(path.join(tmpdir(), 'workshop-package-'));

// `npm run` describes this checkout in the environment, which a user's shell would not.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local_prefix)|INIT_CWD)/.test(name),
  ),
);
const npm = execa({ env, extendEnv: false, stdio: 'inherit' });

const sources: Record<string, () => Promise<string>> = {
  async pack() {
    await npm({ cwd: root })`npm pack --loglevel=error --pack-destination ${scratch}`;
    return path.join(scratch, `${manifest.name}-${manifest.version}.tgz`);
  },
  // Only what is committed.
  git: async () => `git+${pathToFileURL(root).href}`,
};

await ensurePrograms([chromium]);
const asked = process.argv.slice(2);
const chosen = Object.entries(sources).filter(([name]) => asked.length === 0 || asked.includes(name));
try {
  if (asked.some((name) => !(name in sources))) throw new SetupError('Choose from: pack, git.');
  for (const [name, source] of chosen) {
    console.log(`\n── Installing from ${name}`);
    const prefix = path.join(scratch, name);
    await mkdir(prefix);
    await npm({
      cwd: prefix,
    })`npm install --global --install-links --engine-strict --prefix ${prefix} --loglevel=error ${await source()}`;
    const program = await realpath(path.join(prefix, 'bin', manifest.name));
    assert.equal((await execa(program, ['--version'])).stdout, manifest.version);
    const server = await startServerProcess({
      program,
      command: 'demo',
      env: { DATA_DIR: path.join(prefix, 'data') },
    });
    await proveMainJob(server.url).finally(() => server.stop());
    console.log(`The program installed from ${name} does the main job.`);
  }
  conclude({ passed: chosen.length, failed: 0 });
} finally {
  await rm(scratch, { recursive: true, force: true });
}
