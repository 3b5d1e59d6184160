import assert from 'node:assert/strict';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { callOver, signInOver } from '../lib/http-client.ts';
import type { startPostgres } from '../lib/postgres.ts';
import { until } from '../lib/until.ts';
import type { Site } from './site.ts';
import type { WorkshopDay } from './workshop-day.ts';

/** Does harm while the workshop works, and returns the error codes that the server should have answered with. */
export type Fault = (site: Site, day: WorkshopDay) => Promise<string[]>;

export const SMALL_DISK_MB = 32;

function moreVisits(day: WorkshopDay, count = 4) {
  const wanted = day.visits.length + count;
  day.recordAnotherVideo();
  return until('the workshop to get on with its work', () => day.visits.length >= wanted);
}

/** Claiming a task moves its time to the end of a new lease. */
function nextVideoBegins(site: Site, day: WorkshopDay) {
  day.recordAnotherVideo();
  return site.inspect(async ({ db }) => {
    const videos = db.selectFrom('tasks').select('runAt').where('kind', '=', 'process-clip');
    const earlier = new Set((await videos.execute()).map(({ runAt }) => runAt));
    await until('a video to be processed', async () => {
      const now = await videos.execute();
      // A quick one can come and go between two looks.
      if (now.length === 0) day.recordAnotherVideo();
      return now.some(({ runAt }) => runAt > Date.now() && !earlier.has(runAt));
    });
  });
}

/** Kills in turn during an e-mail, during a video, and at any moment. */
export const kills =
  (count: number): Fault =>
  async (site, day) => {
    const moments = [
      site.mail.nextMessageBegins,
      () => nextVideoBegins(site, day),
      () => sleep(Math.random() * 800),
    ];
    for (let done = 0; done < count; done++) {
      await moments[done % moments.length]?.();
      await site.killAndRestart();
    }
    return [];
  };

/** `smallDisk` must be a file system of its own, of at most `SMALL_DISK_MB`. */
export const fullDisk =
  (smallDisk: string): Fault =>
  async (site, day) => {
    const tech = await signInOver(site.url, 'tech');
    await moreVisits(day);
    const ballast = path.join(smallDisk, 'ballast');
    const fill = () =>
      assert.rejects(
        pipeline([Buffer.alloc(SMALL_DISK_MB * 2 ** 20)], createWriteStream(ballast, { flags: 'a' })),
        { code: 'ENOSPC' },
      );
    await until('a write to be refused', () => fill().then(() => day.failures.size > 0));
    // Long enough for every kind of work under way to meet the full disk.
    for (let round = 0; round < 20; round++) await fill().then(() => sleep(100));
    assert.ok((await tech.call('listJobs')).length > 0, 'Reading stopped');
    await rm(ballast);
    await moreVisits(day);
    return ['disk_full'];
  };

export const databaseRestart =
  (database: Awaited<ReturnType<typeof startPostgres>>): Fault =>
  async (site, day) => {
    const checkHealth = () => callOver(site.url)('checkHealth');
    await moreVisits(day);
    await database.halt();
    await until('a write to be refused', () => day.failures.size > 0);
    await assert.rejects(checkHealth(), { status: 503, code: 'unavailable' });
    await database.resume();
    await moreVisits(day);
    await checkHealth();
    return ['unavailable'];
  };

export const deadMailServer: Fault = async (site, day) => {
  await site.mail.stop();
  await until('the log to name the mail server', () => site.log().includes('The mail server did not take'));
  await moreVisits(day);
  await site.mail.start();
  return [];
};
