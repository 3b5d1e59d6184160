import type { MenuItem } from '@workshop/core/api/menu';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { alsoQuotedOn, priceMenuItem, replaceableLines } from '@workshop/core/quote/lines';
import { useRef } from 'react';
import { ask, confirm } from '../../components';
import { useEnqueue, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { addLine } from '../vhc/intents';

async function meantTwice(work: MenuItem, others: VhcItem[]): Promise<boolean> {
  if (others.length === 0) return true;
  return confirm({
    title: 'Charge for it twice?',
    message: `“${work.name}” is already quoted for ${others.map(({ label }) => label).join(', ')}. Add it only if the work is needed again.`,
    confirmLabel: 'Add it again',
  });
}

/** The ids of the lines to take off, or nothing if the technician thought better of it. */
async function linesToReplace(item: VhcItem, work: MenuItem): Promise<string[] | undefined> {
  const lines = replaceableLines(item);
  if (lines.length === 0) return [];
  return ask<string[]>({
    title: 'Replace or add?',
    message: `${item.label} already has ${lines.map(({ name }) => `“${name}”`).join(' and ')}. If you add “${work.name}”, the customer approves them together.`,
    choices: [
      { value: lines.map(({ id }) => id), label: 'Replace' },
      { value: [], label: 'Add', variant: 'plain' },
    ],
  });
}

/** Quotes a menu item for a finding, after any questions that guard against overcharging. Resolves to whether it did. */
export function useAddWork(item: VhcItem, items: VhcItem[]) {
  const enqueue = useEnqueue();
  const { device } = useSession();
  const { dealership } = useProfile();
  const adding = useRef(false);

  async function add(work: MenuItem) {
    if (!(await meantTwice(work, alsoQuotedOn(items, item, work.id)))) return false;
    const replaces = await linesToReplace(item, work);
    if (!replaces) return false;
    const line = {
      id: device.newId(),
      menuItemId: work.id,
      shown: priceMenuItem(work, dealership),
      replaces,
    };
    return Boolean(await enqueue(addLine(item, line)));
  }

  // A gloved double tap must not add the line twice.
  return async (work: MenuItem) => {
    if (adding.current) return false;
    adding.current = true;
    adding.current = await add(work);
    return adding.current;
  };
}
