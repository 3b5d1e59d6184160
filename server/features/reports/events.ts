import type { UserWork } from '../../platform/http/implement';
import type { ReportEventKind } from '../../platform/tables/offers';
import type { Work } from '../../platform/work';

/** Adds a line to the report's authority record. The job must be locked. */
export async function recordEvent(
  work: Work | UserWork,
  reportId: string,
  kind: ReportEventKind,
  { detail = '', person = null }: { detail?: string; person?: string | null } = {},
) {
  const earlier = work.db
    .selectFrom('reportEvents')
    .select((events) => events.fn.countAll<number>().as('count'))
    .where('reportId', '=', reportId);
  const userId = 'user' in work ? work.user.id : null;
  await work.db
    .insertInto('reportEvents')
    .values({ reportId, position: earlier, at: work.now, kind, userId, person, detail })
    .execute();
}
