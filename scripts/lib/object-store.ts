import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { homedir, tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { installWithConsent, onPath } from './programs.ts';
import { SetupError } from './project.ts';
import { until } from './until.ts';

async function ensureSeaweed(): Promise<string> {
  const prefix = path.join(homedir(), '.cache', 'workshop-technician', 'seaweedfs');
  const installed = path.join(prefix, 'bin', 'weed');
  const found = existsSync(installed) ? installed : onPath('weed');
  if (found) return found;
  const installer = onPath('micromamba', 'mamba', 'conda');
  if (!installer) {
    throw new SetupError(
      'Missing: SeaweedFS. Put its `weed` program on the PATH (macOS: brew install seaweedfs), ' +
        'or install micromamba and run this again to take it from conda-forge.',
    );
  }
  await installWithConsent('SeaweedFS', [
    [installer, 'create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', 'seaweedfs'],
  ]);
  return installed;
}

/** A throwaway S3-compatible store on loopback, with a bucket to share and a spare for a test that needs an empty one. */
export async function startObjectStore() {
  const weed = await ensureSeaweed();
  const folder = await mkdtemp(path.join(tmpdir(), 'workshop-s3-'));
  const flags = ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', `-dir=${folder}`, '-master.telemetry=false'];
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[part] = await getPort({ host: '127.0.0.1' });
    flags.push(`-${part}.port=${ports[part]}`, `-${part}.port.grpc=${await getPort({ host: '127.0.0.1' })}`);
  }
  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${ports.s3}`,
    S3_BUCKET: 'workshop',
    S3_ACCESS_KEY_ID: 'workshop',
    S3_SECRET_ACCESS_KEY: randomUUID(),
  };
  const spareBucket = 'spare';
  const server = execa(
    weed,
    [
      'server',
      '-s3',
      '-s3.port.iceberg=0',
      '-volume.max=50',
      '-master.volumeSizeLimitMB=256',
      '-master.peers=none',
      ...flags,
    ],
    {
      cwd: folder,
      env: {
        AWS_ACCESS_KEY_ID: settings.S3_ACCESS_KEY_ID,
        AWS_SECRET_ACCESS_KEY: settings.S3_SECRET_ACCESS_KEY,
      },
      killSignal: 'SIGKILL',
      reject: false,
      stdio: 'ignore',
    },
  );

  // A bucket is a folder in SeaweedFS's filer. Storing a file there makes it, and shows that the volumes are ready.
  for (const bucket of [settings.S3_BUCKET, spareBucket]) {
    const probe = `http://127.0.0.1:${ports.filer}/buckets/${bucket}/probe`;
    await until('SeaweedFS to start', async () => (await fetch(probe, { method: 'PUT', body: 'probe' })).ok);
    await fetch(probe, { method: 'DELETE' });
  }
  await until("SeaweedFS's S3 gateway", () => fetch(settings.S3_ENDPOINT));

  return {
    settings,
    spareBucket,
    async stop() {
      server.kill();
      await server;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
