import type { VhcItem } from '@workshop/core/api/vhc-records';
import { allSet } from '@workshop/core/vhc/review';
import { groupsOf } from '@workshop/core/vhc/findings';

/**
 * What is folded away. An OK item is one line unless it is held open. A finished group's lines fold into its heading
 * when the tab opens, at "Rest OK" and on request, and at no other time: the list must not jump under a thumb.
 */
export interface ListState {
  folded: string[];
  heldOpen: Pick<VhcItem, 'id' | 'group'>[];
  undoable?: { group: string; itemIds: string[] };
  /** The item that "Set all items" last led to. */
  pointedOut?: string;
}

export const firstListState = (items: VhcItem[]): ListState => ({
  folded: groupsOf(items).flatMap((group) => (allSet(group.items) ? group.name : [])),
  heldOpen: [],
});

export function withHeld(state: ListState, { id, group }: VhcItem, held: boolean): ListState {
  if (state.heldOpen.some((each) => each.id === id) === held) return state;
  const others = state.heldOpen.filter((each) => each.id !== id);
  return { ...state, heldOpen: held ? [...others, { id, group }] : others };
}

export function withFolded(state: ListState, group: string, folded: boolean): ListState {
  const others = state.folded.filter((name) => name !== group);
  if (!folded) return { ...state, folded: others };
  return {
    ...state,
    folded: [...others, group],
    heldOpen: state.heldOpen.filter((each) => each.group !== group),
  };
}
