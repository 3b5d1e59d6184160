import type { VhcItem } from '@workshop/core/api/vhc-records';
import { groupsOf } from '@workshop/core/vhc/findings';
import { allSet, isSet } from '@workshop/core/vhc/review';
import { useStableParts } from '../../contexts/useStableParts';
import { headingKey } from '../vhc/listPlaces';
import type { ListState } from '../vhc/listState';

interface ItemRow {
  key: string;
  kind: 'card' | 'line';
  item: VhcItem;
  pointedOut: boolean;
}

export interface HeadingRow {
  key: string;
  kind: 'heading';
  name: string;
  unsetIds: string[];
  okCount: number;
  folded: boolean;
  /** The items that the latest "Rest OK" set, if it was this group's. */
  undoIds?: string[];
}

export type Row = HeadingRow | ItemRow;

function rowsOfGroup(name: string, members: VhcItem[], state: ListState): Row[] {
  const folded = state.folded.includes(name) && allSet(members);
  const heading: HeadingRow = {
    key: headingKey(name),
    kind: 'heading',
    name,
    unsetIds: members.filter(({ status }) => status === 'unset').map(({ id }) => id),
    okCount: members.filter(({ status }) => status === 'ok').length,
    folded,
    undoIds: state.undoable?.group === name ? state.undoable.itemIds : undefined,
  };
  const rows = members.map((item): ItemRow => ({
    key: item.id,
    kind:
      item.status !== 'ok' || !isSet(item) || state.heldOpen.some(({ id }) => id === item.id)
        ? 'card'
        : 'line',
    item,
    pointedOut: item.id === state.pointedOut && !isSet(item),
  }));
  return [heading, ...rows.filter(({ kind }) => kind === 'card' || !folded)];
}

/** Each group's heading, then its items. A row that has not changed keeps its object, and so is not drawn again. */
export function useRows(items: VhcItem[], state: ListState): Row[] {
  return useStableParts(groupsOf(items).map((group) => rowsOfGroup(group.name, group.items, state))).flat();
}
