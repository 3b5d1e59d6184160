import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { chmod, cp, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'esbuild';
import { glob, globSync } from 'tinyglobby';
import manifest from '../../package.json' with { type: 'json' };
import { builtProgram, capture, inProject, root, SetupError } from './project.ts';

const NOT_SOURCE = [
  '**/node_modules',
  '**/*.{test.*,tsbuildinfo}',
  '**/testing',
  'mobile/{dist,ios,android}',
];

function fingerprint(folders: string[]): string {
  const inputs = [
    'package.json',
    'package-lock.json',
    'scripts/lib/builds.ts',
    ...folders.map((name) => `${name}/**`),
  ];
  const hash = createHash('sha1');
  for (const file of globSync(inputs, { cwd: root, ignore: NOT_SOURCE }).sort()) {
    hash.update(file).update(readFileSync(inProject(file)));
  }
  return hash.digest('hex');
}

/** Compares content, not dates, so that switching branches or copying the folder cannot leave an old build in use. */
async function whenStale(name: string, folders: string[], output: string, build: () => Promise<void>) {
  const stamp = inProject('dist', '.built', name);
  const current = fingerprint(folders);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.error(`Building the ${name}…`);
  await rm(stamp, { force: true });
  await mkdir(inProject('dist', '.built'), { recursive: true });
  await build();
  await writeFile(stamp, current);
}

/** The installed server has no bundler, so the module that bundles the customer's script is replaced by its result. */
const storePageScript: Plugin = {
  name: 'store-page-script',
  setup: (build) =>
    build.onLoad({ filter: /customer[\\/]page[\\/]script\.ts$/ }, async () => {
      const { script } = await import('../../server/features/customer/page/script.ts');
      return { contents: `export const script = ${JSON.stringify(script)};` };
    }),
};

/** Bundles server/cli.ts and any server/**\/*.worker.ts into dist/, and copies server/assets beside them. */
export const buildServer = () =>
  whenStale('server', ['core', 'server'], builtProgram, async () => {
    const { build } = await import('esbuild');
    const earlier = await glob('dist/*.{js,map}', { cwd: root, absolute: true });
    await Promise.all(
      [...earlier, inProject('dist/assets')].map((file) => rm(file, { recursive: true, force: true })),
    );
    await build({
      absWorkingDir: root,
      entryPoints: await glob(['server/cli.ts', 'server/**/*.worker.ts'], { cwd: root, ignore: NOT_SOURCE }),
      entryNames: '[name]',
      outdir: 'dist',
      bundle: true,
      // Keeps a dynamic import lazy, with the libraries behind it.
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(manifest.dependencies),
      plugins: [storePageScript],
      logLevel: 'warning',
    });
    await cp(inProject('server/assets'), inProject('dist/assets'), { recursive: true });
    await chmod(builtProgram, 0o755);
  });

async function expoExport(folder: string, flags: string[], env = {}) {
  const { failed, all } = await capture('expo', ['export', '--output-dir', folder, ...flags], {
    cwd: inProject('mobile'),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_ENV: 'production',
      ...env,
    },
    reject: false,
  });
  if (failed) throw new SetupError(`${all}\nThe app did not build.`);
}

/** Compressed once here, so that the server spends nothing on it for each phone. */
async function precompress(file: string) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** Tells the service worker which files to keep. Its text changes with them, which makes browsers update it. */
async function listFilesForWorker(folder: string) {
  const worker = 'service-worker.js';
  const files = (await glob('**', { cwd: folder, ignore: [worker, 'metadata.json'] })).sort();
  const hash = createHash('sha1');
  for (const file of files) hash.update(file).update(await readFile(`${folder}/${file}`));
  const build = JSON.stringify({ id: hash.digest('hex'), files });
  const code = await readFile(`${folder}/${worker}`, 'utf8');
  await writeFile(`${folder}/${worker}`, `const APP_BUILD = ${build};\n${code}`);
}

export const buildWeb = (workers?: number) =>
  whenStale('web app', ['core', 'mobile'], inProject('dist/web/index.html'), async () => {
    const exported = inProject('mobile/dist/web');
    await expoExport(exported, ['--platform', 'web', ...(workers ? [`--max-workers=${workers}`] : [])]);
    await listFilesForWorker(exported);
    const compressible = await glob('**/*.{js,mjs,css,wasm,ttf}', { cwd: exported, absolute: true });
    await Promise.all(compressible.map(precompress));
    await rm(inProject('dist/web'), { recursive: true, force: true });
    await rename(exported, inProject('dist/web'));
  });

export const buildAll = () => Promise.all([buildServer(), buildWeb()]);

/** The phones' JavaScript bundles. They catch imports that only the web accepts, and need no platform SDK. */
export const exportPhoneBundles = () =>
  expoExport(
    inProject('mobile/dist/phones'),
    // One worker, so that it sees both platforms' files.
    ['--platform=ios', '--platform=android', '--no-bytecode', '--no-minify', '--max-workers=1'],
    { METRO_TRANSFORMER: inProject('mobile/testing/bundle-once.js') },
  );
