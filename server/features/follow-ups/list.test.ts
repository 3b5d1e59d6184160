import { randomUUID } from 'node:crypto';
import { HOUR } from '@workshop/core/time/calendar';
import { expect } from 'vitest';
import { test } from '../../testing/fixtures';
import { quotedCheck } from '../reports/testing/sent-report';

test('the first of a long list, or of a search, are those that the whole list begins with', async ({
  server,
  tech,
  controller,
}) => {
  const job = await quotedCheck(tech);
  await (await job.send()).post('confirm', { name: 'Sam Example' });
  const declined = await server.db.selectFrom('offeredFindings').selectAll().execute();
  // Several share a moment, and later ones sort first within their day, so no page ends cleanly.
  const older = Array.from({ length: 900 }, (_, n) => ({
    ...declined[n % 2],
    itemId: randomUUID(),
    label: n % 3 ? 'Wiper' : 'Écrou',
    position: 100 + n,
    offeredAt: server.clock.now() - Math.floor(n / 14) * 5 * HOUR,
  }));
  await server.db.insertInto('offeredFindings').values(older).execute();
  const params = { reportId: job.params.id, itemId: older[898].itemId };
  await controller.call('changeFollowUp', { params, body: { note: 'Rang' } });
  const list = async (query) =>
    (await controller.call('listFollowUps', { query })).map(({ itemId }) => itemId);

  for (const [search, count] of Object.entries({ '': 902, 'ab12 cde ÉCROU': 300, price: 0 })) {
    const whole = await list({ search, limit: 10_000 });
    expect(whole).toHaveLength(count);
    for (const limit of [1, 200, 250, 700])
      expect(await list({ search, limit })).toEqual(whole.slice(0, limit));
  }
});
