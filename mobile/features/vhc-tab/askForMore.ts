import type { VhcItem } from '@workshop/core/api/vhc-records';
import { hasApprovedWork } from '@workshop/core/vhc/findings';
import { canRemove } from '@workshop/core/vhc/edits';
import { ask, confirm } from '../../components';
import type { Inspection } from '../vhc/inspection';
import { removeFinding } from '../vhc/intents';

async function confirmRemoval(item: VhcItem, actions: Inspection) {
  const sure = await confirm({
    title: `Remove “${item.label}”?`,
    message: 'Its note, photos and quoted work go with it.',
    confirmLabel: 'Remove',
    danger: true,
  });
  if (sure) await actions.enqueue(removeFinding(item));
}

/** The things that are done to an item too seldom to earn a place on its card. */
export async function askForMore(item: VhcItem, actions: Inspection) {
  const oneOff = item.key === null;
  const open = !hasApprovedWork(item);
  const choices = [
    {
      label: 'Not checked',
      offered: open && !oneOff && item.status !== 'not_checked',
      value: () => actions.openSheet('notChecked', item),
    },
    {
      label: item.note ? 'Edit the note' : 'Add a note',
      offered: item.status !== 'not_checked',
      value: () => actions.openSheet('note', item),
    },
    {
      label: 'Clear the status',
      offered: open && !oneOff && item.status !== 'unset',
      value: () => actions.edit(item, { status: 'unset' }),
    },
    { label: 'Rename', offered: oneOff, value: () => actions.openSheet('rename', item) },
    { label: 'Remove this finding', offered: canRemove(item), value: () => confirmRemoval(item, actions) },
  ];
  const chosen = await ask<() => unknown>({
    title: item.label,
    choices: choices.filter(({ offered }) => offered).map((choice) => ({ ...choice, variant: 'plain' })),
  });
  chosen?.();
}
