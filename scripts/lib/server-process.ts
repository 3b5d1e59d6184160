import { once } from 'node:events';
import { connect } from 'node:net';
import { execa } from 'execa';
import getPort from 'get-port';
import { builtProgram } from './project.ts';
import { until } from './until.ts';

interface ServerProcessOptions {
  /** `demo` or `serve`. */
  command: string;
  env: Record<string, string | undefined>;
  program?: string;
  /** Flags for Node itself, such as `--cpu-prof`. */
  nodeFlags?: string[];
}

/** Starts the built program on loopback and waits until it answers. It sees none of this shell's settings. */
export async function startServerProcess(options: ServerProcessOptions) {
  const { command, env, program = builtProgram, nodeFlags = [] } = options;
  const port = env.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const { PATH, HOME, TMPDIR, SystemRoot } = process.env;
  const child = execa(process.execPath, [...nodeFlags, program, command], {
    env: { PATH, HOME, TMPDIR, SystemRoot, ...env, PORT: port },
    extendEnv: false,
    all: true,
    buffer: false,
    reject: false,
    forceKillAfterDelay: 40_000,
  });
  let output = '';
  child.all.on('data', (chunk) => (output = (output + chunk).slice(-200_000)));
  const ended = () => child.exitCode !== null || child.signalCode !== null;
  async function listening() {
    const socket = connect(Number(port), '127.0.0.1');
    return once(socket, 'connect').finally(() => socket.destroy());
  }
  await until('the server to start', async () => ended() || listening());
  if (ended()) {
    await child;
    throw new Error(`The server did not start:\n${output}`);
  }

  return {
    url: `${env.TLS_CERT ? 'https' : 'http'}://127.0.0.1:${port}`,
    pid: child.pid ?? 0,
    output: () => output,
    /** Returns the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await child).exitCode;
    },
  };
}
