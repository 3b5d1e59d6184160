import type { VhcItem } from '@workshop/core/api/vhc-records';
import { allSet } from '@workshop/core/review';
import { groupsOf } from '@workshop/core/vhc';
import { useMemo, useState } from 'react';
import { useEnqueue } from '../../contexts/serverData';
import { restOk } from './intents';

export interface GroupActions {
  restOk(group: string, itemIds: string[]): void;
  undo(group: string, itemIds: string[]): void;
  fold(group: string, folded: boolean): void;
}

/**
 * The items by group, with which groups are folded. A finished group folds when the tab opens, at "Rest OK" and
 * on request, and at no other time: the list must not move because of a tap elsewhere or on another device.
 */
export function useGroups(jobId: string, items: VhcItem[], onFold: (group: string) => void) {
  const enqueue = useEnqueue();
  const groups = useMemo(() => groupsOf(items), [items]);
  const [folded, setFolded] = useState(() =>
    groups.filter((group) => allSet(group.items)).map(({ name }) => name),
  );
  const [undoable, setUndoable] = useState<{ group: string; itemIds: string[] }>();

  const actions = useMemo((): GroupActions => {
    function fold(group: string, fold: boolean) {
      setFolded((now) => (fold ? [...now, group] : now.filter((name) => name !== group)));
      if (fold) onFold(group);
    }
    return {
      fold,
      async restOk(group, itemIds) {
        if (!(await enqueue(restOk(jobId, group, itemIds)))) return;
        fold(group, true);
        setUndoable({ group, itemIds });
      },
      async undo(group, itemIds) {
        if (!(await enqueue(restOk(jobId, group, itemIds, true)))) return;
        fold(group, false);
        setUndoable(undefined);
      },
    };
  }, [enqueue, jobId, onFold]);

  return {
    actions,
    groups: groups.map((group) => ({
      ...group,
      folded: folded.includes(group.name) && allSet(group.items),
      undoIds: undoable?.group === group.name ? undoable.itemIds : undefined,
    })),
  };
}
