import type { Vhc, VhcItem } from '@workshop/core/api/vhc-records';
import { jobLedger } from '@workshop/core/report/ledger';
import { buildOffer, revisionOf } from '@workshop/core/report/offer';
import { useActions } from '../../contexts/serverData';
import type { Action } from '../../services/outbox/action';

export const isPhotoChange = (action: Action) =>
  action.route === 'removeMedia' || (action.route === 'uploadMedia' && action.input.body.kind === 'photo');

function withPhotoChanges(item: VhcItem, changes: readonly Action[]): VhcItem {
  const ids = new Set(item.photoIds);
  for (const { route, input } of changes) {
    if (route === 'uploadMedia' && input.body.vhcItemId === item.id) ids.add(input.body.id);
    if (route === 'removeMedia') ids.delete(input.params.id);
  }
  return { ...item, photoIds: [...ids] };
}

/** The offer as the server will build it once this phone's waiting edits and photos have arrived. */
export function useOffer(loaded: Vhc) {
  const { report, reports, items } = loaded;
  const changes = useActions(
    (action) => action.jobId === report.jobId && action.state !== 'rejected' && isPhotoChange(action),
  );
  const vhc = { ...loaded, items: items.map((item) => withPhotoChanges(item, changes)) };
  const offer = buildOffer(vhc.items, reports);
  return {
    vhc,
    offer,
    agreed: jobLedger(reports).approved,
    revision: revisionOf(offer),
  };
}
