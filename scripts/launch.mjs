// Runs scripts/<name>.ts from a bare clone. Until the packages are installed there is only Node, so this file is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const readJson = (file) => JSON.parse(readFileSync(path.join(root, file), 'utf8'));

function stop(message) {
  console.error(message);
  process.exit(1);
}

function requireNode() {
  const wanted = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(wanted, 'en', { numeric: true }) < 0) {
    stop(`This project needs Node.js ${wanted} or later, and this is ${process.versions.node}.`);
  }
}

/** npm writes its record of node_modules last, so an interrupted install counts as none. */
function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(path.join(root, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([folder, { version, optional }]) =>
      optional || !folder.includes('node_modules/') || installed[folder]?.version === version,
  );
}

function install(moreFlags) {
  console.log('Installing packages. The first time takes a few minutes.');
  const command = existsSync(path.join(root, 'node_modules')) ? 'install --no-save' : 'ci';
  // A global install from git passes its own settings down to us, hence the last flags.
  const flags = '--include=dev --no-audit --no-fund --loglevel=error --global=false --location=project';
  const { status } = spawnSync(`npm ${command} ${flags} ${moreFlags}`, {
    cwd: root,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    stop(
      'The packages did not install. If better-sqlite3 had to be compiled, it needs Python, make and a C++ compiler:\n' +
        '  Debian or Ubuntu: sudo apt-get install python3 make g++\n' +
        '  macOS: xcode-select --install',
    );
  }
}

/** npm runs `prepare` after every install in a checkout too. Only an install from a git URL, begun elsewhere, needs it. */
const startedInCheckout = () => !path.relative(root, process.env.INIT_CWD ?? root).startsWith('..');

/** Without the flag, npm links the global folder to a temporary clone, deletes the clone, and reports success. */
function requireInstallLinks() {
  const {
    _PACOTE_NO_PREPARE_: inClone,
    npm_config_global: global,
    npm_config_install_links: flag,
  } = process.env;
  if (inClone && global && !flag)
    stop('To install globally from git, run: npm install --global --install-links <URL>');
}

const [name] = process.argv.splice(2, 1);
if (name === 'prepare' && startedInCheckout()) {
  requireInstallLinks();
  process.exit(0);
}

requireNode();
// Building needs no compiled module, and compiling SQLite takes minutes.
if (!isInstalled()) install(name === 'prepare' ? '--ignore-scripts' : '');
process.chdir(root);
(await import('tsx/esm/api')).register();
// The app's modules, which some benchmarks run, load as CommonJS.
(await import('tsx/cjs/api')).register();
try {
  await import(`./${name === 'prepare' ? 'build' : name}.ts`);
} catch (error) {
  // A failed program has already printed its own reasons.
  stop(error.shortMessage ?? (error.name === 'SetupError' ? error.message : error));
}
