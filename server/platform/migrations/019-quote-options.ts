import { type Kysely, sql } from 'kysely';
import type { Schema } from './schema';

interface Stored {
  quoteLines: { id: string; jobId: string; workKey: string };
  offers: { reportId: string; jobId: string; content: string; choices: string };
  offeredFindings: { reportId: string; itemId: string; lines: string };
}

interface Finding {
  itemId: string;
  lines: { id: string }[];
}

const COLUMNS = {
  quoteLines: {
    qty: 'integer not null default 1',
    offeredAs: "text not null default 'needed'",
    priceBefore: 'bigint',
    vatBefore: 'bigint',
    vatPercent: 'double precision not null default 0',
    discountPercent: 'double precision',
    discountReason: 'text',
    workKey: 'text',
    includes: "text not null default '[]'",
    oncePerJob: 'integer not null default 0',
    availability: "text not null default 'today'",
    tyre: 'text',
  },
  offeredFindings: {
    takenLineIds: "text not null default '[]'",
    quoted: 'bigint not null default 0',
    discount: 'bigint not null default 0',
    later: 'bigint not null default 0',
    covered: 'integer not null default 0',
  },
  offers: { techId: 'text references users (id)' },
  vhcItems: { checkedBy: 'text references users (id)' },
};

const PLAIN = {
  qty: 1,
  offeredAs: 'needed',
  priceBefore: null,
  includes: [],
  oncePerJob: false,
  availability: 'today',
  tyre: null,
};

const BATCH = 200;

/** Spells out that every frozen line was one needed piece of work, and gives each saved choice room for its options. */
async function rewriteOffers(db: Kysely<Stored>, after = ''): Promise<void> {
  const offers = await db
    .selectFrom('offers')
    .select(['reportId', 'jobId', 'content', 'choices'])
    .where('reportId', '>', after)
    .orderBy('reportId')
    .limit(BATCH)
    .execute();
  const last = offers.at(-1);
  if (!last) return;
  const jobIds = offers.map(({ jobId }) => jobId);
  const live = await db
    .selectFrom('quoteLines')
    .select(['id', 'workKey'])
    .where('jobId', 'in', jobIds)
    .execute();
  const workKeys = new Map(live.map(({ id, workKey }) => [id, workKey]));
  for (const { reportId, content, choices } of offers) {
    const offer = JSON.parse(content) as { findings: Finding[] };
    for (const finding of offer.findings.filter(({ lines }) => lines.length > 0)) {
      finding.lines = finding.lines.map((line) => ({
        ...line,
        ...PLAIN,
        workKey: workKeys.get(line.id) ?? null,
      }));
      await db
        .updateTable('offeredFindings')
        .set({ lines: JSON.stringify(finding.lines) })
        .where('reportId', '=', reportId)
        .where('itemId', '=', finding.itemId)
        .execute();
    }
    const decisions = Object.entries(JSON.parse(choices) as Record<string, string>).map(
      ([itemId, decision]) => [itemId, { decision }] as const,
    );
    await db
      .updateTable('offers')
      .set({ content: JSON.stringify(offer), choices: JSON.stringify(Object.fromEntries(decisions)) })
      .where('reportId', '=', reportId)
      .execute();
  }
  return rewriteOffers(db, last.reportId);
}

export async function quoteOptions(db: Schema) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [column, type] of Object.entries(columns)) {
      await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
    }
  }
  await sql`update "quoteLines" set "workKey" = coalesce("menuItemId", id)`.execute(db);
  await sql`update "quoteLines" set "vatPercent" = (
    select dealerships."vatPercent" from jobs join dealerships on dealerships.id = jobs."dealershipId"
    where jobs.id = "quoteLines"."jobId") where vat > 0`.execute(db);
  await sql`update "offeredFindings" set quoted = price`.execute(db);
  await sql`update "offeredFindings" set "bookingRequestedAt" = null where decision = 'approved'`.execute(db);
  await sql`update offers set "techId" = coalesce(
    (select max("techId") from "offeredFindings" where "offeredFindings"."reportId" = offers."reportId"),
    (select "allocatedTechId" from jobs where jobs.id = offers."jobId"))`.execute(db);
  await rewriteOffers(db as unknown as Kysely<Stored>);
}
