import type { ClockChange, Timeline, WorkedInterval } from '@workshop/core/api/clock';
import { toIso, toIsoOrNull } from '@workshop/core/time/calendar';
import type { Span } from '@workshop/core/clock/corrections';
import { fromJson } from '../../platform/database/columns';
import type { JobRow } from '../../platform/tables/jobs';
import type { Work } from '../../platform/work';
import { toCorrection, toInterval, type IntervalRow } from './rows';

export const namedIntervals = ({ db }: Work) =>
  db
    .selectFrom('clockIntervals')
    .innerJoin('users', 'users.id', 'techId')
    .selectAll('clockIntervals')
    .select('displayName as techName')
    .select(({ selectFrom }) =>
      selectFrom('clockIntervals as next')
        .select('next.startedAt')
        .whereRef('next.techId', '=', 'clockIntervals.techId')
        .whereRef('next.startedAt', '>=', 'clockIntervals.endedAt')
        .whereRef('next.id', '!=', 'clockIntervals.id')
        .orderBy('next.startedAt')
        .limit(1)
        .as('nextStartedAt'),
    );

export const presentInterval = (
  row: IntervalRow & { techName: string; nextStartedAt: number | null },
): WorkedInterval => ({
  ...toInterval(row),
  techId: row.techId,
  techName: row.techName,
  startedAt: toIso(row.startedAt),
  endedAt: toIsoOrNull(row.endedAt),
  nextStartedAt: toIsoOrNull(row.nextStartedAt),
});

const presentSpan = ({ startedAt, endedAt }: Span) => ({
  startedAt: toIso(startedAt),
  endedAt: toIso(endedAt),
});

export async function changesTo({ db }: Work, jobId: string): Promise<ClockChange[]> {
  const corrections = await db
    .selectFrom('clockCorrections')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('clockCorrections')
    .select('displayName as authorName')
    .where('jobId', '=', jobId)
    .orderBy('sequence')
    .execute();
  const clockOffs = await db
    .selectFrom('clockEvents')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['clockEvents.id', 'at', 'received', 'note', 'displayName as authorName'])
    .where('jobId', '=', jobId)
    .where('authorId', 'is not', null)
    .execute();
  const changes: ClockChange[] = [
    ...clockOffs.map(({ id, authorName, note, at, received }) => ({
      id,
      authorName,
      reason: note ?? '',
      madeAt: toIso(received),
      kind: 'clock_off' as const,
      was: null,
      ...presentSpan({ startedAt: at, endedAt: at }),
    })),
    ...corrections.map((row) => {
      const { was } = toCorrection(row);
      const made = { id: row.id, authorName: row.authorName, reason: row.note, madeAt: toIso(row.madeAt) };
      return { ...made, kind: 'correction' as const, was: was && presentSpan(was), ...presentSpan(row) };
    }),
  ];
  return changes.sort((a, b) => a.madeAt.localeCompare(b.madeAt));
}

export async function timelineOf(work: Work, job: JobRow): Promise<Timeline> {
  const rows = await namedIntervals(work)
    .where('jobId', '=', job.id)
    .orderBy('startedAt')
    .orderBy('sequence')
    .execute();
  return {
    intervals: rows.map(presentInterval),
    changes: await changesTo(work, job.id),
    recentEventIds: fromJson(job.recentEventIds),
  };
}
