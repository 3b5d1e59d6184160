import type { Work } from '../../../platform/work';
import type { JobMemory, StoredMemory } from '../jobs/memory';
import { keepUnmatchedNames } from '../jobs/planner-names';
import { PlannerOrder } from '../jobs/planner-order';
import { readJobRow, type JobRowValues } from '../jobs/rows';
import { saveJob } from '../jobs/save';
import { technicianFinder } from '../jobs/technicians';
import { lockVisit } from '../jobs/visits';
import { Problem, type Entry, type Keyed, type Kind, type Outcome } from '../kind';
import { recall, remember } from '../memory';
import { jobFields } from './job-fields';

/** A job's rows are weighed together only when it is saved, as some may be about a visit that is finished. */
interface Values {
  rows: JobRowValues[];
}

async function save(work: Work, entries: Entry<Values>[], partialRows: boolean, order: PlannerOrder) {
  const keys = entries.map(({ key }) => key);
  const find = await technicianFinder(work);
  const memories = await recall<StoredMemory>(work, 'jobs', keys);
  const outcomes = new Map<string, Outcome>();
  const learnt: Keyed<JobMemory>[] = [];
  const names: string[] = [];

  for (const {
    key,
    values: { rows },
    note = () => undefined,
  } of entries) {
    const remembered = memories.get(key);
    const arrival = {
      plannerRef: key,
      rows,
      partialRows,
      visit: await lockVisit(work, key),
      remembered,
      find,
      note,
    };
    const { outcome, memory } = await saveJob(work, arrival);
    outcomes.set(key, outcome);
    if (!memory) continue;
    if (JSON.stringify(memory) !== JSON.stringify(remembered)) learnt.push({ key, values: memory });
    names.push(...rows.flatMap(({ technician }) => technician ?? []));
    order.add(key, memory, rows);
  }
  await remember(work, 'jobs', learnt);
  await keepUnmatchedNames(work, names, find);
  for (const moved of await order.follow(work))
    if (outcomes.get(moved) === 'unchanged') outcomes.set(moved, 'updated');
  return [...outcomes.values()];
}

export const jobs: Kind<typeof jobFields, Values> = {
  fields: jobFields,
  batchRows: 10,
  keepsOwnMemory: true,
  begin({ dealership }, { partialRows }) {
    const order = new PlannerOrder(partialRows);
    return {
      identify(cells, _, unread) {
        const row = readJobRow(cells, unread, dealership);
        return row instanceof Problem ? row : { key: cells.plannerRef, values: { rows: [row] } };
      },
      merging: {
        by: ['plannerRef'],
        merge: (parts) => ({
          rows: parts.flatMap(({ number, values }) => values.rows.map((row) => ({ ...row, row: number }))),
        }),
      },
      save: (work, entries) => save(work, entries, partialRows, order),
    };
  },
};
