import { expect } from 'vitest';
import { erasuresDone } from '../../privacy/testing/traces';
import { file, row, test } from '../testing/job-files';

test('an unknown name is matched once, and its waiting jobs and lines follow', async ({
  send,
  job,
  change,
  controller,
  tech,
  tech2,
}) => {
  const sent = file(
    row('A', 'Service', 1),
    row('B', 'MOT', 1, { tech: 'PN' }),
    row('A', 'MOT', 1, { ref: 403, tech: 'P.N.' }),
    row('A', 'MOT', 1, { ref: 404, tech: 'PN' }),
  );
  expect((await send(sent)).notes).toEqual([
    expect.stringMatching(/^Row 3, Tech: .*stays with the job’s/),
    expect.stringMatching(/^Rows 4 and 5, Tech: .*unallocated/),
  ]);
  await change(await job('404'), { allocatedTechId: tech.user.id });
  const [name] = await controller.call('listPlannerNames');
  expect(name).toMatchObject({ name: 'PN', techId: null, jobsWaiting: 3 });

  await controller.call('matchPlannerName', { params: name, body: { techId: tech2.user.id } });
  expect((await tech2.job('402')).lines.map(({ techId }) => techId)).toEqual([tech.user.id, tech2.user.id]);
  expect((await job('403')).allocatedTechId).toBe(tech2.user.id);
  expect(await send(sent)).toMatchObject({ notes: [] });
  expect((await job('404')).allocatedTechId).toBe(tech.user.id);
});

test('a planner code is one person’s, and giving it allocates what waits for it', async ({
  send,
  job,
  changeStaff,
  tech2,
}) => {
  await expect(changeStaff(tech2, { plannerCode: '0104' })).rejects.toThrow('Dan Whitlock already has');
  await send(file(row('A', 'MOT', 1, { tech: 200 }), row('A', 'MOT', 1, { ref: 403, tech: 107 })));
  expect(await changeStaff(tech2, { plannerCode: '200' })).toMatchObject({ plannerCode: '200' });
  await send(file(row('A', 'MOT', 1, { ref: 403, tech: 107 })));
  for (const ref of ['402', '403']) expect((await job(ref)).allocatedTechId).toBe(tech2.user.id);
});

test('a deactivated technician’s job can be cancelled', async ({ send, job, changeStaff, tech }) => {
  await send(file(row('A', 'MOT', 1)));
  await changeStaff(tech, { active: false });
  expect(await send(file(row('A', 'MOT', 1, { status: 'Cancelled' })))).toMatchObject({
    updated: 1,
    rejected: [],
  });
  expect((await job('402')).status).toBe('cancelled');
});

test.for([
  [{ active: false }, { active: true }],
  [{ role: 'parts' }, { role: 'technician' }],
])(
  'after %j and back, the same file returns the work that nobody has moved',
  async ([away, back], { send, job, change, changeStaff, tech, tech2 }) => {
    const sent = file(
      row('A', 'MOT', 1),
      row('A', 'MOT', 1, { ref: 403, tech: 107 }),
      row('B', 'Bulb', 1, { ref: 403 }),
      row('A', 'MOT', 1, { ref: 404 }),
    );
    await send(sent);
    await changeStaff(tech, away);
    await change(await job('404'), { allocatedTechId: tech2.user.id });
    await changeStaff(tech, back);
    expect(await send(sent)).toMatchObject({ updated: 2, unchanged: 1 });
    expect((await job('402')).allocatedTechId).toBe(tech.user.id);
    expect((await job('403')).lines[1].techId).toBe(tech.user.id);
    expect((await job('404')).allocatedTechId).toBe(tech2.user.id);
  },
);

test('a deleted account’s name is not stored again', async ({
  server,
  send,
  changeStaff,
  controller,
  tech2,
}) => {
  const sent = file(row('A', 'MOT', 1, { tech: '"NAIR, Priya"' }));
  await changeStaff(tech2, { active: false });
  await send(sent);
  await controller.call('deleteStaff', { params: { id: tech2.user.id } });
  await erasuresDone(server);
  await send(sent);
  expect(await controller.call('listPlannerNames')).toMatchObject([{ name: null, jobsWaiting: 1 }]);
  for (const table of ['plannerNames', 'importedRecords', 'importRuns'])
    expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toMatch(
      /Priya|Nair/i,
    );
});
