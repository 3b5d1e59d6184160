import type { MenuItem } from '@workshop/core/api/menu';
import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { priceMenuItem } from '@workshop/core/quote/lines';
import { offeredAlready } from '@workshop/core/quote/offering';
import { lineName } from '@workshop/core/report/offer';
import { useRef } from 'react';
import { confirm, toast } from '../../components';
import { useEnqueue, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { addLine } from '../vhc/intents';
import { askHowOffered } from './askHowOffered';
import { useChangeLine } from './useChangeLine';

/** Quotes a menu item for a finding, after any question about how it is offered. Resolves to whether it did. */
export function useAddWork(item: VhcItem, items: VhcItem[]) {
  const enqueue = useEnqueue();
  const change = useChangeLine(item);
  const { device } = useSession();
  const { dealership } = useProfile();
  const adding = useRef(false);

  async function addAnother(line: QuoteLine) {
    const message = `${item.label} already has “${lineName(line)}”.`;
    if (line.oncePerJob) return toast(`${message} It is done once for a job.`, { tone: 'recommended' });
    const qty = line.qty + 1;
    return (
      (await confirm({ title: 'One more?', message, confirmLabel: `Make it ${qty}` })) &&
      change(line, { qty })
    );
  }

  async function add(work: MenuItem) {
    const same = item.quoteLines.find(
      ({ menuItemId, decision }) => menuItemId === work.id && decision === 'pending',
    );
    if (same) return addAnother(same);
    const place = offeredAlready(items, item, work.id) ?? (await askHowOffered(item, work.name));
    const line = { id: device.newId(), menuItemId: work.id, shown: priceMenuItem(work, dealership) };
    return place && enqueue(addLine(item, { ...line, ...place }));
  }

  // A gloved double tap must not add the line twice.
  return async (work: MenuItem) => {
    if (adding.current) return false;
    adding.current = true;
    adding.current = Boolean(await add(work));
    return adding.current;
  };
}
