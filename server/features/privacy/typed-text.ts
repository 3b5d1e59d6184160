import { sql, type Expression } from 'kysely';
import type { Tables } from '../../platform/tables';
import type { Work } from '../../platform/work';
import type { Redactor } from '../../platform/redactor';

type Columns<Table extends keyof Tables> = (keyof Tables[Table] & string)[];

interface Place<Table extends keyof Tables> {
  /** How a row is tied to a job. Rows with no tie are searched across the dealership. */
  by: 'id' | 'jobId' | 'reportId' | 'dealershipId' | 'key' | 'answer';
  text?: Columns<Table>;
  json?: Columns<Table>;
}

/** Every column in which a person's details can turn up, typed by staff or copied from elsewhere. */
const PLACES: { [Table in keyof Tables]?: Place<Table> } = {
  jobs: { by: 'id', text: ['description', 'noVhcReason'], json: ['timeRequests'] },
  jobLines: { by: 'jobId', text: ['description'] },
  lineProgress: { by: 'jobId', text: ['complaint', 'cause', 'correction'] },
  vhcItems: { by: 'jobId', text: ['label', 'note', 'keptNote'] },
  quoteLines: { by: 'jobId', text: ['name', 'discountReason'] },
  priceRequests: { by: 'jobId', text: ['note', 'part', 'reason'] },
  vhcReports: { by: 'jobId', text: ['sendBackNote'] },
  offers: { by: 'jobId', json: ['content', 'changes', 'updating'] },
  replacedOffers: { by: 'jobId', json: ['content'] },
  offeredFindings: { by: 'jobId', text: ['label'], json: ['lines'] },
  reportEvents: { by: 'reportId', text: ['detail'] },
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
  actions: { by: 'answer', json: ['answer'] },
};

const anyOf = (conditions: Expression<unknown>[]) => sql`(${sql.join(conditions, sql` or `)})`;

function rowsOf({ dealership }: Work, by: Place<never>['by'], jobIds?: string[]) {
  const jobs = jobIds ? sql.join(jobIds) : sql`select id from jobs where "dealershipId" = ${dealership.id}`;
  switch (by) {
    case 'dealershipId':
      return sql`"dealershipId" = ${dealership.id}`;
    case 'reportId':
      return sql`"reportId" in (select id from "vhcReports" where "jobId" in (${jobs}))`;
    case 'key':
      return sql`"dealershipId" = ${dealership.id} and key in (select "plannerRef" from jobs where id in (${jobs}))`;
    case 'answer': {
      const ours = sql`"userId" in (select id from users where "dealershipId" = ${dealership.id})`;
      return jobIds ? sql`${ours} and ${anyOf(jobIds.map((id) => sql`answer like ${`%${id}%`}`))}` : ours;
    }
    default:
      return sql`${sql.id(by)} in (${jobs})`;
  }
}

/** Redacts what is held about these jobs, or about all the dealership's jobs if none are named. */
export async function redactTypedText(work: Work, redactor: Redactor, jobIds?: string[]) {
  if (redactor.clues.length === 0) return;
  for (const [name, place] of Object.entries(PLACES)) {
    const [table, rows] = [sql.table(name), rowsOf(work, place.by, jobIds)];
    for (const form of ['text', 'json'] as const) {
      for (const column of (place[form] ?? []).map((each) => sql.id(each))) {
        const likely = anyOf(redactor.clues.map((clue) => sql`lower(${column}) like ${`%${clue}%`}`));
        const found = await sql<{
          value: string;
        }>`select distinct ${column} as value from ${table} where ${rows} and ${likely}`.execute(work.db);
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
