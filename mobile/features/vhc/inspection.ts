import type { ItemChanges } from '@workshop/core/api/vhc';
import type { QuoteLine, Vhc, VhcItem } from '@workshop/core/api/vhc-records';
import { editedItem } from '@workshop/core/vhc/edits';
import { isFinding } from '@workshop/core/vhc/findings';
import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import { toast } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { editItem, restOk } from './intents';
import { createListPlaces, headingKey } from './listPlaces';
import { firstListState, withFolded, withHeld } from './listState';
import { mayTakeOffOffer } from './mayTakeOffOffer';
import { whySkipped } from './unreadReadings';

export type ItemSheet = 'note' | 'notChecked' | 'rename' | 'menu' | 'tyres' | 'priceRequest' | 'oneOffLine';

export interface OpenSheet {
  sheet: ItemSheet;
  item: VhcItem;
  /** Wording carried over from the sheet before, such as a search that found nothing. */
  draft?: string;
}

/** The tab's state, and one lasting object of actions, so that a tap renders only the card that it changed. */
export function useInspectionState(jobId: string, vhc: Vhc) {
  const enqueue = useEnqueue();
  const [places] = useState(createListPlaces);
  const [list, setList] = useState(() => firstListState(vhc.items));
  const [sheet, setSheet] = useState<OpenSheet>();
  const latest = useRef(vhc);
  useLayoutEffect(() => void (latest.current = vhc));

  const mayTakeOff = (lines: QuoteLine[]) => mayTakeOffOffer(latest.current.report, lines);
  function fold(group: string, folded: boolean) {
    setList((now) => withFolded(now, group, folded));
    if (folded) places.returnTo(headingKey(group));
  }
  function goTo(itemId: string) {
    setList((now) => ({ ...now, pointedOut: itemId }));
    places.jumpTo(itemId);
  }
  async function passRest(group: string, unsetIds: string[]) {
    const skipped = latest.current.items.filter((item) => unsetIds.includes(item.id) && whySkipped(item));
    const itemIds = unsetIds.filter((id) => !skipped.some((item) => item.id === id));
    if (itemIds.length > 0) {
      if (!(await enqueue(restOk(jobId, group, itemIds)))) return;
      setList((now) => ({ ...now, undoable: { group, itemIds } }));
    }
    const [first, ...others] = skipped;
    if (!first) return fold(group, true);
    const which = others.length > 0 ? `${first.label} and ${others.length} more` : first.label;
    toast(`Skipped ${which}. ${whySkipped(first)}.`, { tone: 'recommended' });
    goTo(first.id);
  }
  const actions = {
    goTo,
    places,
    enqueue,
    fold,
    mayTakeOff,
    async edit(item: VhcItem, changes: ItemChanges) {
      const endsFinding = isFinding(item.status) && !isFinding(editedItem(item, changes).status);
      if (endsFinding && !(await mayTakeOff(item.quoteLines))) return undefined;
      return enqueue(editItem(item, changes));
    },
    holdOpen: (item: VhcItem, held: boolean) => setList((now) => withHeld(now, item, held)),
    openSheet: (kind: ItemSheet, item: VhcItem, draft?: string) => setSheet({ sheet: kind, item, draft }),
    closeSheet: () => setSheet(undefined),
    async restOk(group: string, itemIds: string[], undo = false) {
      if (!undo) return passRest(group, itemIds);
      if (!(await enqueue(restOk(jobId, group, itemIds, true)))) return;
      fold(group, false);
      setList((now) => ({ ...now, undoable: undefined }));
    },
  };

  return { list, sheet, actions };
}

export type Inspection = ReturnType<typeof useInspectionState>['actions'];

export const InspectionContext = createContext<Inspection | undefined>(undefined);

export function useInspection(): Inspection {
  const inspection = use(InspectionContext);
  if (!inspection) throw new Error('useInspection needs the VHC tab above it.');
  return inspection;
}
