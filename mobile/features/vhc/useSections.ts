import type { VhcItem } from '@workshop/core/api/vhc-records';
import { allSet } from '@workshop/core/vhc/review';
import { groupsOf } from '@workshop/core/vhc/findings';
import { useFrameLater } from '../../components';
import { useStableParts } from '../../contexts/useStableParts';
import type { ListState } from './listState';

/** Enough to fill a screen. The rest follow in the background, so that a long check opens as fast as a short one. */
const FIRST_CARDS = 5;

export interface ItemRow {
  item: VhcItem;
  /** A card, and not a single line. */
  open: boolean;
  pointedOut: boolean;
}

export interface Section {
  name: string;
  rows: ItemRow[];
  unsetIds: string[];
  okCount: number;
  folded: boolean;
  /** The items that the latest "Rest OK" set, if it was this group's. */
  undoIds?: string[];
}

function sectionsOf(items: VhcItem[], state: ListState, cardLimit = Infinity): Section[] {
  let cards = 0;
  return groupsOf(items).map(({ name, items: members }) => {
    const folded = state.folded.includes(name) && allSet(members);
    const rows = members.map((item) => ({
      item,
      open: item.status !== 'ok' || state.heldOpen.some(({ id }) => id === item.id),
      pointedOut: item.id === state.pointedOut && item.status === 'unset',
    }));
    return {
      name,
      rows: rows.filter(({ open }) => (open ? cards++ < cardLimit : !folded)),
      unsetIds: members.filter(({ status }) => status === 'unset').map(({ id }) => id),
      okCount: members.filter(({ status }) => status === 'ok').length,
      folded,
      undoIds: state.undoable?.group === name ? state.undoable.itemIds : undefined,
    };
  });
}

/** The list by group. A section or row that has not changed keeps its object, and so does not render again. */
export function useSections(items: VhcItem[], state: ListState): Section[] {
  const drawAll = useFrameLater(true, false);
  return useStableParts(sectionsOf(items, state, drawAll ? Infinity : FIRST_CARDS));
}
