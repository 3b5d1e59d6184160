import type { Services } from '../../platform/services';

const lastTurns = new Map<string, number>();
let turn = 0;

/** Which waiting clip to encode: one that a send is held for, and otherwise each dealership's oldest in turn. */
export async function nextInTurn({ db }: Services, ids: string[]): Promise<number> {
  const clips = await db
    .selectFrom('media')
    .leftJoin('vhcReports', (join) =>
      join.onRef('vhcReports.jobId', '=', 'media.jobId').on('heldBy', 'is not', null),
    )
    .select(['media.id', 'media.dealershipId', 'heldBy'])
    .where('media.id', 'in', ids)
    .execute();
  const lastTurn = ({ dealershipId }: { dealershipId: string }) => lastTurns.get(dealershipId) ?? 0;
  const [next] = clips.sort(
    (a, b) =>
      Number(!a.heldBy) - Number(!b.heldBy) ||
      lastTurn(a) - lastTurn(b) ||
      ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  if (!next) return 0;
  lastTurns.set(next.dealershipId, ++turn);
  return ids.indexOf(next.id);
}
