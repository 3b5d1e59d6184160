import { expect, onTestFinished, test } from 'vitest';
import { tap } from '../clock/testing/tap';
import { openRestorableSite } from '../recovery/testing/restorable-site';
import { quotedCheck } from '../reports/testing/sent-report';

/** A DMS that follows the integration guide. */
function feedReader(url, { key }) {
  const reader = { entries: [], timesTold: 0 };
  reader.catchUp = async () => {
    for (let more = true; more;) {
      const address = `${url}/planner/feed?limit=2&after=${reader.entries.at(-1)?.cursor ?? 0}`;
      const page = await (await fetch(address, { headers: { authorization: `Bearer ${key}` } })).json();
      if (page.error) {
        expect(page.error.code).toBe('feed_restored');
        reader.timesTold++;
        reader.entries = reader.entries.filter(({ cursor }) => cursor <= Number(page.error.fields.after));
      } else {
        reader.entries.push(...page.entries);
        ({ more } = page);
      }
    }
    return reader.entries;
  };
  return reader;
}

test('each feed reader that holds lost entries is told, and an approval that is given again counts once', async () => {
  const site = await openRestorableSite();
  onTestFinished(site.close);
  const key = await (await site.signIn('controller')).call('addPlannerKey', { body: { name: 'DMS' } });
  const [quick, slow, behind] = [1, 2, 3].map(() => feedReader(site.url, key));
  const check = await quotedCheck(await site.signIn('tech'));
  const customer = await check.send();
  const approve = () => customer.post('confirm', { name: 'Sam Hill', decisions: check.approvePads });
  async function work(spells) {
    const tech = await site.signIn('tech');
    for (const type of Array(spells).fill(['on', 'pause']).flat()) {
      site.pass(1);
      await tap(tech, check, type);
    }
  }

  await work(1);
  await behind.catchUp();
  // These are in the backup, but get their cursors only after it.
  await work(1);
  const backup = await site.backUp();
  await approve();
  for (const reader of [quick, slow]) await reader.catchUp();

  for (const restores of [1, 2]) {
    await site.restore(backup);
    await site.allowEverything();
    await approve();
    await work(3);
    // By the time that the slow one asks, the feed is longer than it was.
    const whole = await feedReader(site.url, key).catchUp();
    expect(whole).toHaveLength(11);
    expect(whole.filter(({ kind }) => kind === 'approved_work')).toHaveLength(1);
    for (const reader of [quick, slow, behind]) expect(await reader.catchUp()).toEqual(whole);
    expect([quick, slow, behind].map(({ timesTold }) => timesTold)).toEqual([
      restores,
      restores,
      restores - 1,
    ]);
  }
});
