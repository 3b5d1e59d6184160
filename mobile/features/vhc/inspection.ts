import type { ItemChanges } from '@workshop/core/api/vhc';
import type { QuoteLine, Vhc, VhcItem } from '@workshop/core/api/vhc-records';
import { isFinding } from '@workshop/core/vhc/findings';
import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import { useEnqueue } from '../../contexts/serverData';
import { editItem, restOk } from './intents';
import { createListPlaces, headingKey } from './listPlaces';
import { firstListState, withFolded, withHeld } from './listState';
import { mayTakeOffOffer } from './mayTakeOffOffer';

export type ItemSheet = 'note' | 'notChecked' | 'rename' | 'menu' | 'priceRequest' | 'oneOffLine';

export interface OpenSheet {
  sheet: ItemSheet;
  item: VhcItem;
  /** Wording carried over from the sheet before, such as a search that found nothing. */
  draft?: string;
}

/** The tab's state, and one lasting object of actions, so that a tap renders only the card that it changed. */
export function useInspectionState(jobId: string, { items, report }: Vhc) {
  const enqueue = useEnqueue();
  const [places] = useState(createListPlaces);
  const [list, setList] = useState(() => firstListState(items));
  const [sheet, setSheet] = useState<OpenSheet>();
  const latestReport = useRef(report);
  useLayoutEffect(() => void (latestReport.current = report));

  const mayTakeOff = (lines: QuoteLine[]) => mayTakeOffOffer(latestReport.current, lines);
  function fold(group: string, folded: boolean) {
    setList((now) => withFolded(now, group, folded));
    if (folded) places.returnTo(headingKey(group));
  }
  const actions = {
    places,
    enqueue,
    fold,
    mayTakeOff,
    async edit(item: VhcItem, changes: ItemChanges) {
      const endsFinding = isFinding(item.status) && changes.status && !isFinding(changes.status);
      if (endsFinding && !(await mayTakeOff(item.quoteLines))) return undefined;
      return enqueue(editItem(item, changes));
    },
    holdOpen: (item: VhcItem, held: boolean) => setList((now) => withHeld(now, item, held)),
    openSheet: (kind: ItemSheet, item: VhcItem, draft?: string) => setSheet({ sheet: kind, item, draft }),
    closeSheet: () => setSheet(undefined),
    async restOk(group: string, itemIds: string[], undo = false) {
      if (!(await enqueue(restOk(jobId, group, itemIds, undo)))) return;
      fold(group, !undo);
      setList((now) => ({ ...now, undoable: undo ? undefined : { group, itemIds } }));
    },
    goTo(itemId: string) {
      setList((now) => ({ ...now, pointedOut: itemId }));
      places.jumpTo(itemId);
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
