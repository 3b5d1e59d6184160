import type { ItemChanges, NewFinding } from '@workshop/core/api/vhc';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { MAX_VHC_ITEMS } from '@workshop/core/api/vhc-template';
import { laterTapWins } from '@workshop/core/time/taps';
import {
  canRemove,
  completeChanges,
  editErrors,
  isVisibleEdit,
  ONE_OFF_GROUP,
} from '@workshop/core/vhc/edits';
import { isFinding } from '@workshop/core/vhc/findings';
import { restOkStep } from '@workshop/core/vhc/rest-ok';
import { fromJson, toJson } from '../../platform/database/columns';
import type { UserWork } from '../../platform/http/implement';
import { conflict, invalidField, notFound } from '../../platform/refusals';
import type { JobRow } from '../../platform/tables/jobs';
import type { VhcItemRow } from '../../platform/tables/vhc';
import { lockJob } from '../jobs/access';
import { worksOn } from '../jobs/technicians';
import { vhcEdited } from './edited';
import { jobIdOfItem, restoreItems } from '../vhc/dropped-items';
import { loadItem, loadItems } from '../vhc/queries';
import { setRequestField } from '../vhc/price-requests';

const MAX_ONE_OFFS = 50;

/** Locks the item's job, and only then reads the item. */
export async function lockItem(work: UserWork, id: string) {
  const jobId = await jobIdOfItem(work.db, id);
  if (!jobId) throw notFound('That item');
  const job = await lockJob(work, jobId);
  await restoreItems(work.db, jobId, [id]);
  return { job, ...(await loadItem(work.db, id)) };
}

/** A technician's late findings are kept, and marked with what had happened to the job by then. */
function lateness({ user }: UserWork, job: JobRow): Pick<Partial<VhcItem>, 'changedAfter'> {
  if (user.role !== 'technician') return {};
  if (job.status === 'complete' || job.status === 'cancelled') return { changedAfter: job.status };
  return worksOn(job, user.id) ? {} : { changedAfter: 'moved' };
}

/** A technician has the credit for what they check. A controller's correction takes none. */
const credit = ({ user }: UserWork) => (user.role === 'technician' ? { checkedBy: user.id } : {});

const tapsOf = ({ taps }: Pick<VhcItemRow, 'taps'>) => (taps === null ? {} : fromJson(taps));

export async function updateItem(work: UserWork, id: string, given: ItemChanges): Promise<VhcItem> {
  const { priceRequest, ...asked } = given;
  const { job, row, item } = await lockItem(work, id);
  const timely = laterTapWins(asked, tapsOf(row), work.tappedAt).changes;
  const [error] = Object.entries(editErrors(item, timely));
  if (error) throw invalidField(...error);

  const { changes, taps } = laterTapWins(completeChanges(item, timely), tapsOf(row), work.tappedAt);
  const { readings } = changes;
  const visible = isVisibleEdit(item, { ...item, ...changes });
  const late = visible ? lateness(work, job) : {};
  await work.db
    .updateTable('vhcItems')
    .set({
      ...changes,
      ...late,
      ...(changes.status && !(row.checkedBy && isFinding(row.status)) && credit(work)),
      readings: readings && toJson(readings),
      taps: toJson(taps),
    })
    .where('id', '=', id)
    .execute();
  if (visible) await vhcEdited(work, job);
  if (priceRequest === undefined) return { ...item, ...changes, ...late };
  await setRequestField(work, item, priceRequest);
  return (await loadItem(work.db, id)).item;
}

/** It records no tap time, so a status that someone chose for one item beats it in whichever order they arrive. */
export async function markRestOk(work: UserWork, jobId: string, itemIds: string[], undo?: boolean) {
  const job = await lockJob(work, jobId);
  await restoreItems(work.db, jobId, itemIds);
  const { applies, to } = restOkStep(itemIds, undo);
  const wanted = new Set((await loadItems(work.db, jobId)).filter(applies).map(({ id }) => id));
  const rows = await work.db
    .selectFrom('vhcItems')
    .select(['id', 'taps'])
    .where('jobId', '=', jobId)
    .execute();
  const ids = rows
    .filter((row) => wanted.has(row.id) && (tapsOf(row).status ?? 0) <= work.tappedAt)
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await work.db
    .updateTable('vhcItems')
    .set({ status: to, ...credit(work), ...lateness(work, job) })
    .where('id', 'in', ids)
    .execute();
  await vhcEdited(work, job);
}

export async function addFinding(
  work: UserWork,
  jobId: string,
  { id, label, status, note }: NewFinding & { id: string },
): Promise<VhcItem> {
  const job = await lockJob(work, jobId);
  const oneOffs = await work.db
    .selectFrom('vhcItems')
    .select(['id', 'position'])
    .where('jobId', '=', jobId)
    .where('key', 'is', null)
    .execute();
  if (!oneOffs.some((each) => each.id === id)) {
    if (oneOffs.length >= MAX_ONE_OFFS) {
      throw conflict(
        'too_many_findings',
        `A health check can have ${MAX_ONE_OFFS} one-off findings at most.`,
      );
    }
    const position = Math.max(MAX_VHC_ITEMS, ...oneOffs.map((each) => each.position)) + 1;
    const added = await work.db
      .insertInto('vhcItems')
      .values({
        id,
        jobId,
        position,
        group: ONE_OFF_GROUP,
        label,
        status,
        note: note || null,
        ...credit(work),
        ...lateness(work, job),
      })
      .onConflict((existing) => existing.doNothing())
      .executeTakeFirstOrThrow();
    if (!added.numInsertedOrUpdatedRows) throw conflict('id_used', 'That id belongs to another item.');
    await vhcEdited(work, job);
  }
  return (await loadItem(work.db, id)).item;
}

export async function removeFinding(work: UserWork, id: string) {
  const { job, item } = await lockItem(work, id);
  if (!canRemove(item)) {
    throw conflict('item_kept', 'Only a one-off finding that the customer has not answered can be removed.');
  }
  await work.db.deleteFrom('vhcItems').where('id', '=', id).execute();
  await vhcEdited(work, job);
}
