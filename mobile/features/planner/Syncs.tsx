import type { ImportRun } from '@workshop/core/api/imports';
import { Notice, SectionHeading } from '../../components';
import { hadProblems, SyncCard } from './SyncCard';

const latestOfEachKind = (syncs: ImportRun[]) =>
  syncs.filter((run) => run === syncs.find(({ kind }) => kind === run.kind));

export function LastSyncs({ syncs }: { syncs: ImportRun[] }) {
  return (
    <>
      <SectionHeading title="Last sync" />
      {syncs.length === 0 && (
        <Notice message="Nothing has come in yet. Give your DMS a key, or have it export to the watched folder." />
      )}
      {latestOfEachKind(syncs).map((run) => (
        <SyncCard key={run.id} run={run} />
      ))}
    </>
  );
}

/** A DMS that sends one job at a time would otherwise hide a rejected row behind the next good one. */
export function EarlierProblems({ syncs }: { syncs: ImportRun[] }) {
  const latest = latestOfEachKind(syncs);
  const earlier = syncs.filter((run) => hadProblems(run) && !latest.includes(run));
  if (earlier.length === 0) return null;
  return (
    <>
      <SectionHeading title="Earlier problems" />
      {earlier.map((run) => (
        <SyncCard key={run.id} run={run} />
      ))}
    </>
  );
}
