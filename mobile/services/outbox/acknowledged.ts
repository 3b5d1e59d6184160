import type { Restore } from '@workshop/core/api/accounts';
import { DAY, MINUTE } from '@workshop/core/time/calendar';
import type { Device } from '../device/device';
import { tappedAt, type Action } from './action';
import { queuedAgain } from './queued-again';

const KEPT_FOR = 7 * DAY;
/** The machine that took a backup may not have had quite the server's time. */
const CLOCK_MARGIN = MINUTE;

/** The actions that the server has taken from one owner, kept with their files in case it is put back to a backup. */
export class Acknowledged {
  constructor(
    private readonly device: Device,
    private readonly owner: string,
  ) {}

  async keep(actions: readonly Action[]) {
    const rows = actions.map(({ answer: _, ...action }) => ({
      at: action.acknowledgedAt ?? tappedAt(action),
      action,
    }));
    const sql = `insert or replace into acknowledged
                 select value ->> '$.action.id', ?, value ->> 'at', value -> 'action' from json_each(?)`;
    await this.device.store.query(sql, this.owner, JSON.stringify(rows));
  }

  /**
   * Puts what these restores lost at the head of the stored queue, unless that was done before. Each step is safe
   * to repeat, so the app may die between any two.
   */
  async queueLostIn(restores: Restore[]) {
    if (restores.length === 0) return;
    const { store } = this.device;
    const preference = `restoresMet ${this.owner}`;
    const met = (await store.getPreference<string[]>(preference)) ?? [];
    const unmet = restores.filter(({ restoredAt }) => !met.includes(restoredAt));
    if (unmet.length === 0) return;

    const sent = `from actions where owner = ? and action ->> 'state' = 'sent'`;
    await this.keep(await this.read(`select action ${sent}`));
    await store.query(`delete ${sent}`, this.owner);

    const since = Math.min(...unmet.map(({ backupTakenAt }) => Date.parse(backupTakenAt))) - CLOCK_MARGIN;
    const lost = await this.read(
      `select action from acknowledged
       where owner = ? and at >= ? and id not in (select id from actions) order by at, id`,
      since,
    );
    await store.query(
      `insert into actions select (select coalesce(min(position), 0) from actions) - ? + key, value ->> 'id', ?, value
       from json_each(?)`,
      lost.length,
      this.owner,
      JSON.stringify(queuedAgain(lost)),
    );
    await store.query('delete from acknowledged where id in (select id from actions)');
    await store.setPreference(preference, [...met, ...unmet.map(({ restoredAt }) => restoredAt)]);
  }

  /** Everyone's, since whoever used a shared phone last week may never sign in on it again. */
  forgetOld(now: number) {
    return this.forget('at < ?', now - KEPT_FOR);
  }

  forgetAll() {
    return this.forget('owner = ?', this.owner);
  }

  private async read(sql: string, ...params: number[]) {
    const rows = await this.device.store.query<{ action: string }>(sql, this.owner, ...params);
    return rows.map((row) => JSON.parse(row.action) as Action);
  }

  private async forget(condition: string, value: string | number) {
    const { store, files } = this.device;
    const uploads = await store.query<{ fileId: string }>(
      `select action ->> '$.input.body.id' as fileId from acknowledged
       where ${condition} and action ->> 'route' = 'uploadMedia'`,
      value,
    );
    for (const { fileId } of uploads) await files?.release(fileId);
    await store.query(`delete from acknowledged where ${condition}`, value);
  }
}
