import { randomUUID } from 'node:crypto';
import type { Input } from '@workshop/core/api';
import type { TestDevice } from '../../../testing/test-server';

function named<Entry>(entry: Entry | undefined, name: string): Entry {
  if (!entry) throw new Error(`Nothing is called ${name}`);
  return entry;
}

/** Works on one of today's health checks through the API, naming items and menu work as the screen does. */
export async function inspect({ call, job }: Pick<TestDevice, 'call' | 'job'>, plannerRef: string) {
  const { id } = await job(plannerRef);
  const vhc = () => call('getVhc', { params: { id } });
  const item = async (label: string) =>
    named(
      (await vhc()).items.find((each) => each.label === label),
      label,
    );
  const menuItem = async (name: string) =>
    named(
      (await call('listMenuItems')).find((each) => each.name === name),
      name,
    );
  return {
    id,
    vhc,
    item,
    menuItem,
    edit: async (label: string, body: Input<'updateVhcItem'>['body']) =>
      call('updateVhcItem', { params: { id: (await item(label)).id }, body }),
    quote: async (label: string, work: string, extra: Partial<Input<'addQuoteLine'>['body']> = {}) =>
      call('addQuoteLine', {
        body: {
          id: randomUUID(),
          vhcItemId: (await item(label)).id,
          menuItemId: (await menuItem(work)).id,
          ...extra,
        },
      }),
    restOk: async (extra: { undo?: boolean } = {}) =>
      call('markRestOk', {
        params: { id },
        body: { itemIds: (await vhc()).items.map((each) => each.id), ...extra },
      }),
  };
}
