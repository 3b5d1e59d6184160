import { randomUUID } from 'node:crypto';
import { DAY } from '@workshop/core/time/calendar';
import { describe, expect } from 'vitest';
import { drawImage } from '../../media/testing/uploads';
import { file, noteOn, row, test, work } from '../testing/job-files';

describe('a finished job', () => {
  const first = row('A', 'Service', 1);
  const comeback = (code) => row(code, 'Return to fit part', 3, { date: '2027-02-10' });
  async function finish({ server, send }) {
    await send(file(first));
    await server.db
      .updateTable('jobs')
      .set({ status: 'complete', completedAt: server.clock.now() })
      .where('plannerRef', '=', '402')
      .execute();
  }

  test.for([
    ['alone', [comeback('A')]],
    ['beside the finished row', [first, comeback('A')]],
    [
      'as a further line of the redated order',
      [row('A', 'Service', 1, { date: '2027-02-10' }), comeback('B')],
    ],
  ])('sent again for next week, %s, is a new visit', async ([, rows], { server, send, visits }) => {
    await finish({ server, send });
    expect(await send(file(...rows))).toMatchObject({ created: 1, notes: noteOn(/return visit/) });
    for (const again of [rows, [first], [row('A', 'Service', 2)]])
      expect(await send(file(...again))).toMatchObject({ unchanged: 1 });
    expect(await visits('402')).toMatchObject([
      { status: 'complete', plannedDate: '2027-02-03', description: 'Service', allottedMinutes: 60 },
      {
        status: 'allocated',
        plannedDate: '2027-02-10',
        description: 'Return to fit part',
        allottedMinutes: 180,
      },
    ]);
  });

  test('keeps its documents until the return begins', async ({ server, send, controller }) => {
    await finish({ server, send });
    await send(file(comeback('A')));
    const { key } = await controller.call('addPlannerKey', { body: { name: 'DMS' } });
    const scan = await drawImage().jpeg().toBuffer();
    async function visitGiven(fields) {
      const body = new FormData();
      for (const [name, value] of Object.entries({ registration: 'X402', plannerRef: '402', ...fields }))
        body.append(name, value);
      body.append('file', new Blob([scan]), 'invoice.jpg');
      const answer = await server.app.inject({
        method: 'POST',
        url: '/planner/documents',
        headers: { authorization: `Bearer ${key}` },
        body,
      });
      if (answer.statusCode !== 200) return answer.json().error.code;
      const media = server.db.selectFrom('media').innerJoin('jobs', 'jobs.id', 'jobId').select('visit');
      return (await media.where('media.id', '=', fields.id).executeTakeFirstOrThrow()).visit;
    }
    const invoice = { id: randomUUID() };
    expect(await visitGiven(invoice)).toBe(1);
    server.clock.advance(7 * DAY);
    expect(await visitGiven(invoice)).toBe(1);
    expect(await visitGiven({ id: randomUUID() })).toBe('several_jobs');
    expect(await visitGiven({ id: randomUUID(), date: '2027-02-10' })).toBe(2);
  });

  test('can have its return added on the board, which the planner then takes up', async ({
    server,
    send,
    visits,
    controller,
  }) => {
    await finish({ server, send });
    const body = {
      plannerRef: '402',
      registration: 'X402',
      description: 'Fit part',
      plannedDate: '2027-02-10',
      plannedMinutes: 60,
    };
    await controller.call('addJob', { body });
    await expect(controller.call('addJob', { body })).rejects.toMatchObject({ code: 'job_exists' });
    expect(await send(file(first))).toMatchObject({ unchanged: 1 });
    expect(await send(file(comeback('A')))).toMatchObject({ updated: 1 });
    expect((await visits('402')).map(work)).toEqual([['A Service 60'], ['A Return to fit part 180']]);
  });

  test('is neither changed nor booked again by a repeat, a late edit or a carry-over', async ({
    server,
    send,
    visits,
  }) => {
    await finish({ server, send });
    expect(await send(file(first))).toMatchObject({ unchanged: 1, notes: [] });
    server.clock.advance(DAY);
    for (const late of [
      row('A', 'Service and oil', 2, { tech: 107 }),
      row('A', 'Service', 1, { date: '2027-02-04' }),
    ])
      expect(await send(file(late))).toMatchObject({ unchanged: 1, notes: noteOn(/is complete/) });
    expect(await visits('402')).toMatchObject([
      { plannedDate: '2027-02-03', description: 'Service', allottedMinutes: 60 },
    ]);
  });
});
