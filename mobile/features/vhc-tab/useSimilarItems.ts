import { useQueryClient } from '@tanstack/react-query';
import type { Vhc, VhcItem } from '@workshop/core/api/vhc-records';
import { isFinding } from '@workshop/core/vhc/findings';
import { useState } from 'react';
import type { Snapshot } from '../../services/snapshots/snapshot';

/**
 * Other findings of the same kind, such as the other tyres: first on this car, then on the jobs that the phone
 * holds. What was noted and quoted for them is offered again.
 */
export function useSimilarItems(item: VhcItem, siblings: readonly VhcItem[]): VhcItem[] {
  const queries = useQueryClient();
  return useState(() => {
    const stored = queries.getQueriesData<Snapshot<Vhc>>({ queryKey: ['getVhc'] });
    const elsewhere = stored.flatMap(([, snapshot]) => snapshot?.value.items ?? []);
    const kind = item.workKeywords.join();
    return [...siblings, ...elsewhere.filter((other) => other.jobId !== item.jobId)].filter(
      (other) =>
        kind !== '' && other.id !== item.id && isFinding(other.status) && other.workKeywords.join() === kind,
    );
  })[0];
}
