import { randomUUID } from 'node:crypto';
import type { Input } from '@workshop/core/api';
import type { ImportResult } from '@workshop/core/api/imports';
import type { Job } from '@workshop/core/api/jobs';
import { expect } from 'vitest';
import { test as base } from '../../../testing/fixtures';
import type { TestDevice } from '../../../testing/test-server';
import { sendFile } from './send-file';

interface Fixtures {
  send: (file: string, path?: string) => Promise<ImportResult>;
  /** Sends JSON with a planner's key. */
  post: (rows: object[]) => Promise<unknown>;
  /** A number's visits, oldest first, as the controller sees them. */
  visits: (plannerRef: string) => Promise<Job[]>;
  job: (plannerRef: string) => Promise<Job | undefined>;
  clock: (jobId: string, type: 'on' | 'off') => Promise<unknown>;
  change: (job: Job, body: Input<'changeJob'>['body']) => Promise<unknown>;
  changeStaff: (member: TestDevice, body: Input<'changeStaff'>['body']) => Promise<unknown>;
}

export const test = base.extend<Fixtures>({
  send: ({ server, controller }, use) =>
    use((file, path = 'jobs') => sendFile(server, controller, path, file)),
  async post({ server, controller }, use) {
    const { key } = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
    const headers = { authorization: `Bearer ${key}` };
    await use(async (body) =>
      (await server.app.inject({ method: 'POST', url: '/planner/jobs', headers, body })).json(),
    );
  },
  visits: ({ server, controller }, use) =>
    use(async (plannerRef) => {
      const jobs = server.db
        .selectFrom('jobs')
        .select('id')
        .where('plannerRef', '=', plannerRef)
        .orderBy('visit');
      return Promise.all((await jobs.execute()).map((params) => controller.call('getJob', { params })));
    }),
  job: ({ visits }, use) => use(async (plannerRef) => (await visits(plannerRef)).at(-1)),
  clock: ({ server, tech }, use) =>
    use((jobId, type) =>
      tech.call('recordClockEvent', {
        body: {
          id: randomUUID(),
          jobId,
          type,
          source: 'tap',
          deviceTime: new Date(server.clock.now()).toISOString(),
        },
      }),
    ),
  change: ({ controller }, use) =>
    use(({ id }, body) => controller.call('changeJob', { params: { id }, body })),
  changeStaff: ({ controller }, use) =>
    use(({ user }, body) => controller.call('changeStaff', { params: { id: user.id }, body })),
});

export const file = (...rows: string[]) =>
  ['Job No,Line,Work,Hours,Tech,Date,Reg,Status', ...rows].join('\n');
export const row = (
  code: string,
  work: string,
  hours: number,
  { tech = 104, date = '2027-02-03', status = '', ref = 402 }: Record<string, string | number> = {},
) => [ref, code, work, hours, tech, date, `X${ref}`, status].join();
export const work = ({ lines }: Job) =>
  lines.map(({ code, description, minutes }) => `${code} ${description} ${minutes}`);
export const noteOn = (pattern: RegExp) => expect.arrayContaining([expect.stringMatching(pattern)]);
