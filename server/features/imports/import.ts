import { randomUUID } from 'node:crypto';
import { Refusal } from '@workshop/core/api/answer';
import type { HeadingChoice, ImportPreview, ImportResult, ImportRun } from '@workshop/core/api/imports';
import { dayAt } from '@workshop/core/time/calendar';
import { transact, type Work } from '../../platform/work';
import { applyTable, type Target } from './apply';
import type { Calendar } from './cells/date-order';
import { fieldHeadings, headingsWith, saveHeadings } from './chosen-headings';
import { kinds } from './kinds';
import { describeColumns } from './preview';
import { headingProblem } from './rows';
import { closeRun, discardRun, openRun, updateRun } from './runs';
import { UnreadableFile } from './table/file';
import { readTable } from './table/read-table';
import type { Table } from './table/table';

interface ImportRequest extends Target {
  source: ImportRun['source'];
  fileName?: string;
  runId?: string;
  /** Matches made in a preview. They are saved for later files only when this one is imported. */
  headings?: HeadingChoice[];
  /** Called after each batch, and awaited. Throwing from it stops the import. */
  onProgress?(rowsDone: number, rowCount: number): Promise<void> | void;
}

const RECORD_PROGRESS_EVERY = 250;

const RETRY_NOTES = {
  latest: 'This file was tried again after a change in Admin.',
  superseded:
    'This file was tried again after a change in Admin. A later import has come in, so only new records were taken.',
};

const inWork = <Result>({ services, dealership }: Target, run: (work: Work) => Promise<Result>) =>
  transact(services, { dealership }, run);

export const calendarFor = ({ services, dealership, kind }: Target): Calendar => ({
  dateOrder: dealership.dateOrder,
  today: kind === 'jobs' ? dayAt(services.now(), dealership.timeZone) : undefined,
});

async function tableIn(request: ImportRequest, bytes: Buffer): Promise<Table> {
  const chosen = await inWork(request, (work) => headingsWith(work, request.kind, request.headings ?? []));
  return readTable({
    bytes,
    chosen,
    fields: fieldHeadings(request.kind),
    sortBy: kinds[request.kind].sortBy,
    calendar: calendarFor(request),
  });
}

type Apply = (table: Table) => Promise<ImportResult>;

/** Keeps a record of the import for Admin and for whoever follows its progress. A dry run's is removed at the end. */
async function recorded<Answer>(
  request: ImportRequest,
  run: (apply: Apply) => Promise<Answer>,
): Promise<Answer> {
  const { kind, source, fileName = '', runId: id = randomUUID() } = request;
  const name = { id, kind, source, fileName };
  let end: ImportResult | string = 'The import stopped part of the way through. Import the file again.';
  let recordedAt = performance.now();

  const apply: Apply = async (table) => {
    const { rowCount } = table;
    end = await applyTable(request, table, async (rowsDone) => {
      await request.onProgress?.(rowsDone, rowCount);
      if (rowsDone < rowCount && performance.now() - recordedAt < RECORD_PROGRESS_EVERY) return;
      recordedAt = performance.now();
      await inWork(request, (work) => updateRun(work, id, { rowsDone, rowCount }));
    });
    return end;
  };

  await inWork(request, (work) => openRun(work, name));
  try {
    return await run(apply);
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    end = error.message;
    throw new Refusal(422, 'unreadable_file', error.message);
  } finally {
    await inWork(request, async (work) => {
      if (request.dryRun) return void (await discardRun(work, id));
      await closeRun(work, name, end);
      if (kind === 'menu' || kind === 'stock' || kind === 'tyres') work.changed(kind);
      // Any job may show a vehicle or a past visit.
      if (kind === 'vehicles' || kind === 'history') work.changed('settings');
    });
  }
}

/** The one path for every import, whether from the screen, the command, the planner's API or the watched folder. */
export const importFile = (request: ImportRequest, read: Buffer | (() => Promise<Buffer>)) =>
  recorded(request, async (apply) => {
    const table = await tableIn(request, typeof read === 'function' ? await read() : read);
    const problem = headingProblem(kinds[request.kind].fields, table.columns);
    if (problem)
      throw new UnreadableFile(
        `${problem} Correct the file, or preview it in Admin, under Imports, to match its headings.`,
      );
    if (request.retry) table.notes.push(RETRY_NOTES[request.retry]);
    const { kind, headings, dryRun } = request;
    if (headings && !dryRun) await inWork(request, (work) => saveHeadings(work, kind, headings));
    return apply(table);
  });

/** Rows that came as JSON, each of which may give as few fields as it likes. */
export const importTable = (request: ImportRequest, table: Table) =>
  recorded({ ...request, partialRows: true }, (apply) => apply(table));

/** A dry run that also says how each column was understood, even when the headings are not yet enough to import. */
export const previewFile = (request: ImportRequest, bytes: Buffer): Promise<ImportPreview> =>
  recorded({ ...request, dryRun: true }, async (apply) => {
    const { fields } = kinds[request.kind];
    const table = await tableIn(request, bytes);
    const problem = headingProblem(fields, table.columns);
    return {
      columns: describeColumns(fields, table, request.dealership),
      problem,
      result: problem ? null : await apply(table),
    };
  });
