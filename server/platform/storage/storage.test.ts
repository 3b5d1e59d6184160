import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { MissingFileError, openStorage } from '.';

const { env } = process;
const dataDir = await mkdtemp(join(tmpdir(), 'storage-'));
afterAll(() => rm(dataDir, { recursive: true }));

const drivers = { folder: openStorage({ dataDir }) };
if (env.TEST_S3_ENDPOINT) {
  drivers.S3 = openStorage({
    dataDir,
    s3: {
      endpoint: env.TEST_S3_ENDPOINT,
      bucket: env.TEST_S3_BUCKET,
      region: env.TEST_S3_REGION ?? 'us-east-1',
      accessKeyId: env.TEST_S3_ACCESS_KEY_ID,
      secretAccessKey: env.TEST_S3_SECRET_ACCESS_KEY,
    },
  });
}

async function fileOf(content) {
  const path = join(dataDir, randomUUID());
  await writeFile(path, content);
  return path;
}

async function listed(storage, prefix) {
  const files = [];
  for await (const { key, sizeBytes } of storage.list(prefix)) files.push(`${key} ${sizeBytes}`);
  return files.sort();
}

describe.each(Object.entries(drivers))('the %s store', (_name, storage) => {
  it('reads back a whole file or a range of it', async () => {
    const key = `${randomUUID()}/digits.txt`;
    await storage.put(key, await fileOf('0123456789'));
    expect(await text(await storage.read(key))).toBe('0123456789');
    expect(await text(await storage.read(key, { start: 0, end: 1 }))).toBe('01');
    expect(await text(await storage.read(key, { start: 7, end: 9 }))).toBe('789');
  });

  it('replaces a file, and removes it once or twice', async () => {
    const key = `${randomUUID()}/note`;
    await storage.put(key, await fileOf('first'));
    await storage.put(key, await fileOf('second'));
    expect(await text(await storage.read(key))).toBe('second');
    await storage.remove(key);
    await storage.remove(key);
    await expect(storage.read(key)).rejects.toThrow(MissingFileError);
  });

  it('lists by prefix', async () => {
    const top = randomUUID();
    for (const name of ['a/one', 'a/two', 'b/three']) await storage.put(`${top}/${name}`, await fileOf(name));
    expect(await listed(storage, `${top}/a/`)).toEqual([`${top}/a/one 5`, `${top}/a/two 5`]);
    expect(await listed(storage, `${top}/a/t`)).toEqual([`${top}/a/two 5`]);
    expect(await listed(storage)).toContain(`${top}/b/three 7`);
    expect(await listed(storage, 'nothing/')).toEqual([]);
  });

  it.each(['../outside', '/absolute', 'a/../b', '', 'a//b'])('refuses the key %j', async (key) => {
    await expect(storage.put(key, await fileOf('x'))).rejects.toThrow('not a storage key');
    await expect(storage.read(key)).rejects.toThrow('not a storage key');
  });
});

it('leaves nothing in the folder when a write fails', async () => {
  await expect(drivers.folder.put('failed/file', join(dataDir, 'absent'))).rejects.toThrow();
  expect(await readdir(join(dataDir, 'media', '.partial'))).toEqual([]);
  expect(await readdir(join(dataDir, 'media'))).not.toContain('failed');
});
