import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import { ensurePrograms, locate, postgres } from './programs.ts';
import { until } from './until.ts';

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await execa('id', [flag, 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** A throwaway PostgreSQL on loopback. Unless `durable`, it skips fsync, which only a power cut would show. */
export async function startPostgres({ durable = false } = {}) {
  await ensurePrograms([postgres]);
  const initdb = locate(postgres);
  const folder = await mkdtemp(path.join(tmpdir(), 'workshop-postgres-'));
  const user = await unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const run = execa({ cwd: folder, ...user });
  await run(initdb, [
    '-D',
    folder,
    '-U',
    'workshop',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ]);

  const port = await getPort({ host: '127.0.0.1' });
  const url = `postgres://workshop@127.0.0.1:${port}/postgres`;
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync: durable,
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  async function query(text: string) {
    const client = new pg.Client(url);
    await client.connect();
    return client.query(text).finally(() => client.end());
  }

  const launch = () =>
    run(path.join(path.dirname(initdb), 'postgres'), ['-D', folder, ...options], {
      reject: false,
      stdio: 'ignore',
    });
  const ready = () => until('PostgreSQL to start', () => query('select 1'));
  let server = launch();
  await ready();

  /** Stops at once and cuts every connection, as a crash would. */
  async function halt() {
    server.kill('SIGQUIT');
    await server;
  }

  return {
    url,
    halt,
    async resume() {
      server = launch();
      await ready();
    },
    /** Makes an empty database and returns its address. */
    async createDatabase(name: string) {
      await query(`create database ${pg.escapeIdentifier(name)}`);
      return new URL(name, url).href;
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
