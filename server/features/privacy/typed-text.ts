import { sql, type Expression } from 'kysely';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';
import type { Redactor } from '../../platform/redactor';

type Columns<Table extends keyof Tables> = (keyof Tables[Table] & string)[];

interface Place<Table extends keyof Tables> {
  /** How a row is tied to a job, which an index must start with. Rows with no tie are searched across the dealership. */
  by: 'id' | 'jobId' | 'reportId' | 'dealershipId' | 'key';
  text?: Columns<Table>;
  json?: Columns<Table>;
}

/** Every column in which a person's details can turn up, typed by staff or copied from elsewhere. `stored-answers.ts` sees to `actions`. */
const PLACES: { [Table in keyof Tables]?: Place<Table> } = {
  jobs: { by: 'id', text: ['description', 'noVhcReason'], json: ['timeRequests'] },
  jobLines: { by: 'jobId', text: ['description'] },
  lineProgress: { by: 'jobId', text: ['complaint', 'cause', 'correction'] },
  vhcItems: { by: 'jobId', text: ['label', 'note', 'keptNote'] },
  quoteLines: { by: 'jobId', text: ['name', 'discountReason'] },
  priceRequests: { by: 'jobId', text: ['note', 'part', 'reason'] },
  vhcReports: { by: 'jobId', text: ['sendBackNote'] },
  offers: { by: 'jobId', text: ['orderNumber'], json: ['content', 'changes', 'updating'] },
  replacedOffers: { by: 'jobId', json: ['content'] },
  offeredFindings: { by: 'jobId', text: ['label'], json: ['lines'] },
  reportEvents: { by: 'reportId', text: ['detail'] },
  customerMessages: { by: 'jobId', text: ['text', 'label'] },
  followUps: { by: 'jobId', text: ['note'] },
  dayCorrections: { by: 'dealershipId', text: ['note'] },
  clockEvents: { by: 'jobId', text: ['note'] },
  clockCorrections: { by: 'jobId', text: ['note'] },
  checklistItems: { by: 'jobId', text: ['label', 'note', 'notApplicable'] },
  parts: { by: 'jobId', text: ['description'] },
  partsRequests: { by: 'jobId', text: ['description'] },
  partsNotes: { by: 'jobId', text: ['text'] },
  pastJobs: { by: 'jobId', text: ['findings'] },
  importedRecords: { by: 'key', json: ['fields'] },
  importRuns: { by: 'dealershipId', json: ['result'] },
  plannerNames: { by: 'dealershipId', text: ['name'] },
  media: { by: 'jobId', text: ['fileName'] },
  feedEntries: { by: 'jobId', json: ['data'] },
};

/** A long list of clues costs more than it saves. */
const MOST_CLUES = 20;

function rowsOf({ dealership }: Work, by: Place<never>['by'], jobIds: string[] | 'no job') {
  const ours = sql`"dealershipId" = ${dealership.id}`;
  if (jobIds === 'no job') return by === 'dealershipId' ? ours : undefined;
  const jobs = sql.join(jobIds);
  switch (by) {
    case 'dealershipId':
      return undefined;
    case 'reportId':
      return sql`"reportId" in (select id from "vhcReports" where "jobId" in (${jobs}))`;
    case 'key':
      return sql`${ours} and kind in ('jobs', 'history') and key in (select "plannerRef" from jobs where id in (${jobs}))`;
    default:
      return sql`${sql.id(by)} in (${jobs})`;
  }
}

function mayHold(column: Expression<unknown>, { clues }: Redactor) {
  if (clues.length > MOST_CLUES) return sql`${column} is not null`;
  const beyondAscii = sql`octet_length(${column}) > length(${column})`;
  const signs = [beyondAscii, ...clues.map((clue) => sql`lower(${column}) like ${`%${clue}%`}`)];
  return sql`${column} is not null and (${sql.join(signs, sql` or `)})`;
}

/** Redacts what is held about these few jobs, or else what the dealership holds that belongs to no job. */
export async function redactTypedText(work: Work, redactor: Redactor, jobIds: string[] | 'no job') {
  if (jobIds.length === 0) return;
  for (const [name, place] of Object.entries(PLACES)) {
    const [table, rows] = [sql.table(name), rowsOf(work, place.by, jobIds)];
    if (!rows) continue;
    for (const form of ['text', 'json'] as const) {
      for (const column of (place[form] ?? []).map((each) => sql.id(each))) {
        const found = await sql<{ value: string }>`
          select distinct ${column} as value from ${table} where ${rows} and ${mayHold(column, redactor)}`.execute(
          work.db,
        );
        for (const { value } of found.rows) {
          const redacted = redactor[form](value);
          if (redacted === value) continue;
          await sql`update ${table} set ${column} = ${redacted} where ${rows} and ${column} = ${value}`.execute(
            work.db,
          );
        }
      }
    }
  }
}
