import type { Snapshot, SnapshotKey } from '../snapshots/snapshot';
import type { Session } from './session';

type Profile = Session['profile'];

/** Calls back, once, when the server gives a profile with another role than the session began with. */
export function onRoleChange({ snapshots, profile }: Session, changed: (profile: Profile) => void) {
  const stop = snapshots.queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if ((event.query.queryKey as SnapshotKey)[0] !== 'getProfile') return;
    const { value } = event.query.state.data as Snapshot<Profile>;
    if (value.user.role === profile.user.role) return;
    stop();
    changed(value);
  });
}
