import { describe, expect } from 'vitest';
import { note, notesOn, test, until } from '../../testing/test-phone';
import { expectedActions } from './action';

const refusedNote = (job, more) => note(job, 'Too long'.padEnd(2000, '!'), { summary: 'Too long', ...more });

describe('a refusal', () => {
  async function queueBehindRefusal(phone, job) {
    const refused = await phone.outbox.add(refusedNote(job, { creates: 'record' }));
    const held = await phone.outbox.add(note(job, 'Needs it', { needs: ['record'] }));
    await phone.outbox.add(note(job, 'Needs that', { needs: [held] }));
    await phone.outbox.add(note(job, 'Unrelated'));
    await until(() =>
      expect(phone.unsent()).toEqual(['Too long: rejected', 'Needs it: held', 'Needs that: held']),
    );
    return { refused, held };
  }

  test('is kept with its reason, holds what depends on it, and lets the rest go', async ({
    phone,
    tech,
    job,
  }) => {
    await queueBehindRefusal(phone, job);
    await phone.restart();
    expect(phone.outbox.actions[0].rejection.message).toContain('1000');
    expect(expectedActions(phone.outbox.actions).filter(({ state }) => state !== 'sent')).toEqual([]);
    expect(await notesOn(tech, job)).toEqual(['Unrelated']);
  });

  test('once discarded, stops what needed it until the user tries that again', async ({
    phone,
    tech,
    job,
  }) => {
    const { refused, held } = await queueBehindRefusal(phone, job);
    expect(await phone.outbox.discard(refused)).toBe(true);
    await phone.restart();
    expect(phone.unsent()).toEqual(['Needs it: rejected', 'Needs that: held']);

    await phone.outbox.retry(held);
    await phone.drained();
    expect((await notesOn(tech, job)).sort()).toEqual(['Needs it', 'Needs that', 'Unrelated']);
  });
});

describe('Complete', () => {
  const complete = ({ outbox }, { id }) =>
    outbox.add({
      route: 'completeJob',
      jobId: id,
      summary: 'Complete',
      input: { params: { id } },
      needs: outbox.unsentIds(id, () => true),
    });

  test('is held by no refusal, and replaces one of its own', async ({ phone, tech, job }) => {
    await phone.outbox.add(refusedNote(job));
    await complete(phone, job);
    await until(() => expect(phone.unsent()).toEqual(['Too long: rejected', 'Complete: rejected']));

    for (const { key } of await tech.call('getChecklist', { params: { id: job.id } }))
      await tech.call('tickChecklistItem', { params: { id: job.id, key }, body: { done: true } });
    await complete(phone, job);
    await until(() => expect(phone.unsent()).toEqual(['Too long: rejected']));
    expect((await tech.job('1042')).status).toBe('complete');
  });
});

test('a refused edit gives way only to a later one of the same fields', async ({ phone, tech, job }) => {
  const [first, second] = await tech.call('getChecklist', { params: { id: job.id } });
  const edit = ({ key }, body, summary = '') =>
    phone.outbox.add({
      route: 'tickChecklistItem',
      jobId: job.id,
      summary,
      input: { params: { id: job.id, key }, body },
    });
  await edit(first, { note: '!'.repeat(9000) }, 'Too long');
  await edit(first, { done: true });
  await edit(second, { note: 'Another item' });
  await until(() => expect(phone.unsent()).toEqual(['Too long: rejected']));
  await edit(first, { note: 'Shorter' });
  await phone.drained();
});
